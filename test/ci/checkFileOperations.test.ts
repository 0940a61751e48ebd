import { spawnSync } from "node:child_process";
import { appendFileSync, cpSync } from "node:fs";
import { join } from "node:path";
import { createTemporaryDirectory } from "../support/createTemporaryDirectory";

const PROJECT_PATH = join(__dirname, "../..");
const KOTLIN_PATH =
  "modules/directory-access/android/src/main/java/expo/modules/directoryaccess/DocumentMutator.kt";
const SWIFT_PATH = "modules/directory-access/ios/EntryMutator.swift";

const VIOLATIONS: [sourcePath: string, line: string][] = [
  [KOTLIN_PATH, "DocumentsContract.deleteDocument(resolver, uri)"],
  [KOTLIN_PATH, "DocumentsContract.copyDocument(resolver, uri, targetUri)"],
  [KOTLIN_PATH, 'resolver.openFileDescriptor(uri, "rw")'],
  [SWIFT_PATH, "try FileManager.default.removeItem(atPath: path)"],
  [SWIFT_PATH, "try FileManager.default.copyItem(at: url, to: targetUrl)"],
  [SWIFT_PATH, "try data.write(to: url)"],
  [SWIFT_PATH, "renamex_np(sourcePath, targetPath, 0)"],
  [
    "src/application/moves/batch.ts",
    'import { File } from "expo-file-system";',
  ],
  [
    "src/application/ports/directoryAccess.ts",
    "deleteFile(path: string): void;",
  ],
  ["src/infrastructure/device/createDevicePorts.ts", "file.delete();"],
  [
    "src/infrastructure/export/createExportPorts.ts",
    "Directory.pickDirectoryAsync();",
  ],
  ["dev/headless/nodeFileOperations.ts", "await unlink(sourcePath);"],
];

function runCheck(projectPath: string) {
  const scriptPath = join(PROJECT_PATH, ".ci/checkFileOperations.mjs");
  return spawnSync(process.execPath, [scriptPath, projectPath], {
    encoding: "utf8",
  });
}

test("passes on the project's sources", () => {
  expect(runCheck(PROJECT_PATH)).toMatchObject({ status: 0, stderr: "" });
});

describe("on a copy of the sources with violations", () => {
  let result: ReturnType<typeof runCheck>;

  beforeAll(() => {
    const copyPath = createTemporaryDirectory();
    for (const directory of ["modules", "src", "dev/headless"]) {
      cpSync(join(PROJECT_PATH, directory), join(copyPath, directory), {
        recursive: true,
      });
    }
    for (const [sourcePath, line] of VIOLATIONS) {
      appendFileSync(join(copyPath, sourcePath), `${line}\n`);
    }
    result = runCheck(copyPath);
  });

  test("exits with status 1", () => {
    expect(result.status).toBe(1);
  });

  test.each(VIOLATIONS)("reports that %s contains %s", (_, line) => {
    expect(result.stderr).toContain(line);
  });
});
