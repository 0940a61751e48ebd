import fc from "fast-check";
import { applyEdit } from "../../src/application/edits/applyEdit";
import { applyPlan } from "../../src/application/moves/applyPlan";
import { restoreFiles } from "../../src/application/moves/restoreFiles";
import { startApp } from "../../src/application/startApp";
import { getErrorCode } from "../../src/domain/errors";
import { getCollisionKey, getParentPath } from "../../src/domain/paths";
import {
  createMoveProject,
  type MoveProject,
} from "./support/createMoveProject";
import {
  expectDatabaseToBeConsistent,
  listFileIdentities,
} from "./support/invariants";

const SEQUENCE_COUNT = 500;
const INITIAL_FILES = [
  "a_v1.txt",
  "a_v2.txt",
  "a_v3.txt",
  "Docs/b_v1.txt",
  "Docs/b_v2.txt",
  "Review/a_v1.txt",
];
// Few names, so that sequences collide often.
const PATHS = [
  ...INITIAL_FILES,
  "A_V1.txt",
  "a_v1 (2).txt",
  "docs/b_v1.txt",
  "Review/a_v1 (2).txt",
  "Review/A_V2.txt",
  "Review/Docs/b_v1.txt",
];

const pathArbitrary = fc.constantFrom(...PATHS);
const indexArbitrary = fc.nat(20);
/** The step at which the process dies, if it does. */
const stepLimitArbitrary = fc.oneof(
  fc.constant(Infinity),
  fc.integer({ min: 15, max: 55 }),
  fc.integer({ min: 25, max: 45 }),
);
const createKind = <Kind extends string>(kind: Kind) => fc.constant(kind);
const moveArbitrary = fc.record({
  kind: createKind("move"),
  stepLimit: stepLimitArbitrary,
});
const actionArbitrary = fc.oneof(
  fc.record({ kind: createKind("scan") }),
  fc.record({ kind: createKind("launch") }),
  fc.record({
    kind: createKind("edit"),
    editKind: fc.constantFrom("setKeep", "alsoKeep", "stage", "split"),
    fileIndex: indexArbitrary,
  }),
  fc.record({
    kind: createKind("write"),
    path: pathArbitrary,
    isDuplicate: fc.boolean(),
  }),
  fc.record({
    kind: createKind("remove"),
    path: fc.constantFrom(...PATHS, "Docs", "Review"),
  }),
  fc.record({
    kind: createKind("fault"),
    operation: fc.constantFrom("moveFile", "renameFile"),
    effect: fc.constantFrom("rejectAfterSuccess", "reject"),
  }),
  moveArbitrary,
  moveArbitrary,
  fc.record({
    kind: createKind("restore"),
    fileIndex: fc.option(indexArbitrary, { freq: 2 }),
    stepLimit: stepLimitArbitrary,
  }),
);
type Action =
  typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the directory must hold, given only the changes made outside the app. */
interface Model {
  identities: string[];
  /** Files in Review that another app wrote, by modified date. */
  foreignDates: Set<number | null>;
}

async function pickFileId(project: MoveProject, index: number) {
  const files = await project.listFiles();
  return files[index % files.length]?.id ?? "none";
}

async function moveFiles(project: MoveProject, stepLimit: number) {
  const { directory } = project;
  const plan = await project.buildPlan();
  const readKeptFiles = () =>
    plan.keptFiles.map(({ relativePath }) => directory.readFile(relativePath));
  const keptContents = readKeptFiles();
  await project.runUntilKilled(stepLimit, (ports) => applyPlan(ports, plan));
  expect(readKeptFiles()).toEqual(keptContents);
}

async function runAppAction(project: MoveProject, action: Action) {
  const { ports, projectId } = project;
  if (action.kind === "scan") await project.scanAgain();
  if (action.kind === "launch") await startApp(ports);
  if (action.kind === "move") await moveFiles(project, action.stepLimit);
  if (action.kind === "fault") {
    const { operation, effect } = action;
    const code = "storageFull";
    project.directory.injectFault({ operation, effect, code, callCount: 1 });
  }
  if (action.kind === "edit") {
    const fileId = await pickFileId(project, action.fileIndex);
    await applyEdit(ports, projectId, { kind: action.editKind, fileId });
  }
  if (action.kind === "restore") {
    const { fileIndex, stepLimit } = action;
    const fileId =
      fileIndex === null ? null : await pickFileId(project, fileIndex);
    await project.runUntilKilled(stepLimit, (ports) =>
      restoreFiles(
        ports,
        projectId,
        fileId === null ? { kind: "all" } : { kind: "file", fileId },
      ),
    );
  }
}

async function runAction(project: MoveProject, model: Model, action: Action) {
  const { directory } = project;
  if (action.kind === "write") {
    const { path, isDuplicate } = action;
    const content = isDuplicate ? "a_v1.txt" : `${model.foreignDates.size}`;
    directory.writeFile(path, content);
    model.foreignDates.add(directory.tree.getFile(path).modifiedAt);
    model.identities = listFileIdentities(directory);
  } else if (action.kind === "remove") {
    directory.removePath(action.path);
    model.identities = listFileIdentities(directory);
  } else {
    await runAppAction(project, action).catch((error: unknown) => {
      const code = getErrorCode(error);
      if (code !== "invalidEdit" && code !== "storageFull") throw error;
    });
    expect(listFileIdentities(directory)).toEqual(model.identities);
  }
}

/** After a restore, each file that the app left in Review has a true reason. */
async function expectReviewToBeExplained(project: MoveProject, model: Model) {
  const { directory } = project;
  const paths = directory.listFilePaths();
  const files = await project.listFiles();
  for (const path of paths.filter((path) => path.startsWith("Review/"))) {
    const file = files.find(({ reviewPath }) => reviewPath === path);
    if (!file) {
      expect(model.foreignDates).toContain(
        directory.tree.getFile(path).modifiedAt,
      );
      continue;
    }
    const isOccupied = paths
      .map(getCollisionKey)
      .includes(getCollisionKey(file.relativePath));
    const parentPath = getParentPath(file.relativePath);
    const hasParent = directory.tree.findNode(parentPath)?.name === parentPath;
    expect(isOccupied || !hasParent).toBe(true);
  }
}

test(`never loses, overwrites or forgets a file in ${SEQUENCE_COUNT} random sequences`, async () => {
  const property = fc.asyncProperty(
    fc.record({ isCaseSensitive: fc.boolean(), isLocalStorage: fc.boolean() }),
    fc.array(actionArbitrary, { minLength: 4, maxLength: 16, size: "max" }),
    async (storage, actions) => {
      const project = await createMoveProject(INITIAL_FILES, storage);
      const { directory } = project;
      const { modifiedAt } = directory.tree.getFile("Review/a_v1.txt");
      const model: Model = {
        identities: listFileIdentities(directory),
        foreignDates: new Set([modifiedAt]),
      };

      for (const action of actions) await runAction(project, model, action);
      directory.clearFaults();
      await startApp(project.ports);
      await expectDatabaseToBeConsistent(project);
      await project.restoreAll();

      expect(listFileIdentities(directory)).toEqual(model.identities);
      await expectDatabaseToBeConsistent(project);
      await expectReviewToBeExplained(project, model);
    },
  );
  await fc.assert(property, { seed: 20_270_111, numRuns: SEQUENCE_COUNT });
}, 300_000);
