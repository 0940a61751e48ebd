// Parses the Swift sources. It finds syntax errors, not type errors.
// Usage: node checkSwiftSyntax.mjs <directory where tree-sitter is installed>
import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const requireTool = createRequire(path.resolve(process.argv[2], "index.js"));
const Parser = requireTool("tree-sitter");
const parser = new Parser();
parser.setLanguage(requireTool("tree-sitter-swift"));

/** The innermost node that contains the first error. */
function findErrorNode(node) {
  const child = node.children.find(({ hasError }) => hasError);
  return child === undefined ? node : findErrorNode(child);
}

const sourcePaths = globSync("modules/**/*.swift");
assert.notEqual(sourcePaths.length, 0, "modules/ has no Swift file");
for (const sourcePath of sourcePaths) {
  const { rootNode } = parser.parse(readFileSync(sourcePath, "utf8"));
  const lineNumber = findErrorNode(rootNode).startPosition.row + 1;
  assert.ok(!rootNode.hasError, `${sourcePath}:${lineNumber}: syntax error`);
}
console.log(`Parsed ${sourcePaths.length} Swift files.`);
