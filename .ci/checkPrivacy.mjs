// Checks the backup and permission settings of the generated native projects.
// Usage: node checkPrivacy.mjs <directory where `expo prebuild` ran>
import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import path from "node:path";

const INTERNET = "android.permission.INTERNET";
const RELEASE_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "com.android.vending.BILLING",
];
const LIBRARY_MANIFESTS =
  "{modules,node_modules,node_modules/@*}/*/android/src/main/AndroidManifest*.xml";

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(process.argv[2], relativePath), "utf8");
}

/** Merges `uses-permission` elements as Gradle does: a removal wins. */
function getMergedPermissions(manifests) {
  const requestedNames = new Set();
  const removedNames = new Set();
  for (const element of manifests.join().match(/<uses-permission[^>]*>/g)) {
    const [, name] = element.match(/android:name="([^"]+)"/);
    const isRemoval = element.includes('tools:node="remove"');
    (isRemoval ? removedNames : requestedNames).add(name);
  }
  return [...requestedNames.difference(removedNames)].sort();
}

const mainManifest = readGeneratedFile(
  "android/app/src/main/AndroidManifest.xml",
);
const releaseManifest = readGeneratedFile(
  "android/app/src/release/AndroidManifest.xml",
);
const sharedManifests = [
  mainManifest,
  ...globSync(LIBRARY_MANIFESTS).map((name) => readFileSync(name, "utf8")),
];

assert.match(mainManifest, /android:allowBackup="false"/);
assert.match(
  mainManifest,
  /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/,
  "a transfer to a new phone must exclude secure storage",
);
assert.deepEqual(
  getMergedPermissions([...sharedManifests, releaseManifest]),
  RELEASE_PERMISSIONS,
);
assert.ok(
  getMergedPermissions(sharedManifests).includes(INTERNET),
  "debug builds need INTERNET to reach Metro",
);

const infoPlist = readGeneratedFile("ios/Sheaf/Info.plist");
assert.equal(
  infoPlist.match(/\w+UsageDescription|UIFileSharingEnabled|UIBackgroundModes/),
  null,
  "Info.plist must ask for no permission and share no app files",
);
assert.match(
  readGeneratedFile("ios/Sheaf/PrivacyInfo.xcprivacy"),
  /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
);
console.log("The native projects have the expected privacy settings.");
