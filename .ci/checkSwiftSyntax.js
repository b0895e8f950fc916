// Usage: node checkSwiftSyntax.js <parser prefix> <source directory>
const fs = require('node:fs');
const { createRequire } = require('node:module');
const path = require('node:path');

function createParser(parserPrefix) {
  const requireFromPrefix = createRequire(
    path.resolve(parserPrefix, 'package.json'),
  );
  const Parser = requireFromPrefix('tree-sitter');
  const parser = new Parser();
  parser.setLanguage(requireFromPrefix('tree-sitter-swift'));
  return parser;
}

function listSwiftFiles(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((relativePath) => relativePath.endsWith('.swift'))
    .map((relativePath) => path.join(directory, relativePath))
    .sort();
}

/** Returns the innermost nodes that are missing or contain an error. */
function findErrorNodes(node) {
  if (!node.hasError && !node.isMissing) return [];
  const errorNodes = node.children.flatMap(findErrorNodes);
  return errorNodes.length > 0 ? errorNodes : [node];
}

function getSyntaxErrors(parser, filePath) {
  const source = fs.readFileSync(filePath, 'utf8');
  // The default buffer rejects a source of 32,768 characters or more.
  const tree = parser.parse(source, null, { bufferSize: source.length + 1 });
  return findErrorNodes(tree.rootNode).map((node) => {
    const { row, column } = node.startPosition;
    const reason = node.isMissing
      ? `missing ${node.type}`
      : `syntax error at ${JSON.stringify(node.text.split('\n')[0])}`;
    return `${filePath}:${row + 1}:${column + 1}: ${reason}`;
  });
}

const [parserPrefix, sourceDirectory] = process.argv.slice(2);
const parser = createParser(parserPrefix);
const filePaths = listSwiftFiles(sourceDirectory);
const errors =
  filePaths.length > 0
    ? filePaths.flatMap((filePath) => getSyntaxErrors(parser, filePath))
    : [`No .swift file found under ${sourceDirectory}`];

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`Parsed ${filePaths.length} Swift files without syntax errors`);
}
