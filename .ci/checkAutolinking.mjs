// Fails unless Expo links modules/directory-access into both native projects.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";

const MODULE_CLASSES = {
  android: "expo.modules.directoryaccess.DirectoryAccessModule",
  apple: "DirectoryAccess::DirectoryAccessModule",
};

for (const [platform, className] of Object.entries(MODULE_CLASSES)) {
  const output = execFileSync(
    "npx",
    ["expo-modules-autolinking", "resolve", "--platform", platform, "--json"],
    { encoding: "utf8" },
  );
  const linkedModule = JSON.parse(output).modules.find(
    ({ packageName }) => packageName === "directory-access",
  );
  assert.ok(linkedModule, `directory-access is not linked on ${platform}`);
  assert.ok(
    JSON.stringify(linkedModule).includes(`"${className}"`),
    `${className} is not registered on ${platform}`,
  );
}
console.log("directory-access is linked on Android and iOS.");
