import {
  existsSync,
  mkdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { parseCommandLine } from "../../dev/headless/parseCommandLine";
import { getFileStem } from "../../src/domain/audit/exportFileNames";
import { createLibsqlConnection } from "../fakes/libsqlConnection";
import { createWorkspace, runHeadless } from "./runHeadless";

function createRefusal(cause: string) {
  return { status: 1, stdout: "", stderr: expect.stringContaining(cause) };
}

describe("the command line", () => {
  test.each([
    ["scan", "<directory> is required"],
    ["scan Documents", "--database is required"],
    ["scan Documents Taxes --database a.db", 'unexpected argument "Taxes"'],
    ["tidy Documents --database a.db", 'unknown command "tidy"'],
    ["scan Documents --database a.db --force", "--force"],
    ["export Documents --database a.db", "--output-directory is required"],
  ])("refuses %s", (commandLine, message) => {
    const { rootPath } = createWorkspace([]);

    expect(() => parseCommandLine(commandLine.split(" "), rootPath)).toThrow(
      message,
    );
  });

  test.each(["Documents", "Documents/new/audit", "link/audit"])(
    "refuses the output directory %s, which is inside the directory",
    (outputDirectory) => {
      const { rootPath, directoryPath } = createWorkspace([]);
      symlinkSync(directoryPath, join(rootPath, "link"));
      const commandLine = `export Documents --database a.db --output-directory ${outputDirectory}`;

      expect(() => parseCommandLine(commandLine.split(" "), rootPath)).toThrow(
        "--output-directory must be outside",
      );
    },
  );
});

test("scan refuses a directory that does not exist, and creates no database", () => {
  const workspace = createWorkspace([]);
  const directoryPath = join(workspace.rootPath, "absent");

  const result = runHeadless("scan", { ...workspace, directoryPath });

  expect(result).toMatchObject(createRefusal("accessDenied"));
  expect(existsSync(workspace.databasePath)).toBe(false);
});

test("scan refuses an empty directory", () => {
  expect(runHeadless("scan", createWorkspace([]))).toMatchObject(
    createRefusal("emptyDirectory"),
  );
});

test("apply refuses a directory that was not scanned", () => {
  expect(runHeadless("apply", createWorkspace(["a.txt"]))).toMatchObject(
    createRefusal("run scan first"),
  );
});

test("apply refuses when a file is named Review", () => {
  const workspace = createWorkspace(["a_v1.txt", "a_v2.txt", "Review"]);
  runHeadless("scan", workspace);

  expect(runHeadless("apply", workspace)).toMatchObject(
    createRefusal("reviewNameOccupied"),
  );
});

test("a file that is not a database is refused and left untouched", () => {
  const workspace = createWorkspace(["a.txt"]);
  const content = "a document, not a database";
  writeFileSync(workspace.databasePath, content);

  const result = runHeadless("scan", workspace);

  expect(result).toMatchObject(createRefusal("cannot be opened"));
  expect(readFileSync(workspace.databasePath, "utf8")).toBe(content);
});

test("a database that another process holds is refused", async () => {
  const workspace = createWorkspace(["a.txt"]);
  const connection = createLibsqlConnection(workspace.databasePath);
  await connection.executeScript("BEGIN EXCLUSIVE");

  const result = runHeadless("scan", workspace);

  connection.close();
  expect(result).toMatchObject(createRefusal("locked"));
});

test("an export that cannot be written changes no status", () => {
  const workspace = createWorkspace(["a.txt"]);
  const outputDirectory = join(workspace.rootPath, "audit");
  const stem = getFileStem("Audit", "Documents", Date.now());
  mkdirSync(join(outputDirectory, `${stem}.pdf`), { recursive: true });
  runHeadless("scan", workspace);

  runHeadless("export", workspace, "--output-directory", outputDirectory);

  const { project } = JSON.parse(runHeadless("restore", workspace).stdout);
  expect(project.status).toBe("scanned");
});
