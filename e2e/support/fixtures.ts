import { test as base, expect } from '@playwright/test';

/** Opens the app. Every test fails on a console error or warning, or a request to another origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        errorMessages.push(message.text());
      }
    });
    page.on('request', (request) => {
      if (!request.url().startsWith(baseURL)) {
        errorMessages.push(`Request to ${request.url()}`);
      }
    });
    await page.addInitScript(recordAudioElements);
    await page.goto('/');

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
});

/** expo-audio's elements are not in the document, so `isSoundPlaying` needs this record. */
function recordAudioElements() {
  window.audioElements = new Set();
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    window.audioElements.add(this);
    return play.call(this);
  };
}

export function isSoundPlaying(page) {
  return page.evaluate(() =>
    [...window.audioElements].some((element) => !element.paused),
  );
}
