<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Dawnmaze</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #161a4a;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input {
        outline: none;
      }
      /* In a browser, the picker is a select element. */
      select {
        appearance: none;
        cursor: pointer;
      }
      option {
        background: #241f52;
        font-size: 17px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
