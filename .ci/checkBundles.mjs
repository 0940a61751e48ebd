// Fails when a production bundle holds a module of the development tooling.
// Usage: node checkBundles.mjs <output directory of `expo export`>
import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import path from "node:path";

const TOOLING_SOURCE = /^\/?(dev|test|benchmarks)\//;
const NATIVE_BINDING_SOURCE = /^\/?modules\/directory-access\/index\.ts$/;

for (const platform of ["android", "ios"]) {
  const mapPaths = globSync(
    path.join(process.argv[2], "_expo/static/js", platform, "*.map"),
  );
  const sources = mapPaths.flatMap(
    (mapPath) => JSON.parse(readFileSync(mapPath, "utf8")).sources,
  );
  // This also proves that `sources` are relative to the project root.
  assert.ok(
    sources.some((source) => NATIVE_BINDING_SOURCE.test(source)),
    `the ${platform} bundle lacks the directory-access binding`,
  );
  assert.deepEqual(
    sources.filter((source) => TOOLING_SOURCE.test(source)),
    [],
    `the ${platform} bundle holds development modules`,
  );
  console.log(`${platform}: ${sources.length} modules, none from the tooling.`);
}
