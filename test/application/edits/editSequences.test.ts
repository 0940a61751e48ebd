import fc from "fast-check";
import sortBy from "lodash/sortBy";
import { canUndoEdit } from "../../../src/application/edits/undoEdit";
import { restoreFiles } from "../../../src/application/moves/restoreFiles";
import { getErrorCode } from "../../../src/domain/errors";
import type { Edit } from "../../../src/domain/model/correction";
import { getParentPath } from "../../../src/domain/paths";
import {
  createEditableProject,
  type EditableProject,
} from "../../support/createEditableProject";

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 60 };
const TIMEOUT_MS = 120_000;
const PATHS = ["", "old/", "client/"].flatMap((directoryPath) =>
  [
    ...["v1", "v2", "v3", "draft", "signed"].map((end) => `lease ${end}.docx`),
    ...["1001", "1001 draft", "1002"].map((end) => `invoice ${end}.pdf`),
    "memo.txt",
  ].map((name) => directoryPath + name),
);
const EDIT_KINDS = [
  ...["setKeep", "alsoKeep", "stage", "moveToFamily", "split"],
  ...["keepOnlyOne", "keepAll", "confirm", "reset", "keepDirectory"],
] as Edit["kind"][];
const OTHER_KINDS = ["undo", "write", "remove", "move", "restore"] as const;

interface Step {
  kind: Edit["kind"] | (typeof OTHER_KINDS)[number];
  index: number;
  otherIndex: number;
}

// Few distinct contents, so that duplicates are common.
const fileSpecsArbitrary = fc.uniqueArray(
  fc.record({
    path: fc.constantFrom(...PATHS),
    content: fc.nat(15).map(String),
  }),
  { selector: ({ path }) => path, minLength: 5, maxLength: 14 },
);

function createStepsArbitrary(kinds: Step["kind"][]): fc.Arbitrary<Step[]> {
  const index = fc.nat(100);
  return fc.array(
    fc.record({ kind: fc.constantFrom(...kinds), index, otherIndex: index }),
    { minLength: 4, maxLength: 14 },
  );
}

async function runStep(project: EditableProject, step: Step): Promise<unknown> {
  const files = (await project.listFiles()).filter(
    ({ location }) => location === "original",
  );
  const file = files[step.index % files.length]!;
  const { kind } = step;
  switch (kind) {
    case "undo":
      return project.undoEdit();
    case "write": {
      const path = PATHS[step.index % PATHS.length]!;
      project.directory.writeFile(path, String(step.otherIndex));
      return project.scanAgain();
    }
    case "remove":
      if (files.length > 1) project.directory.removePath(file.relativePath);
      return project.scanAgain();
    case "move":
      return project.moveStagedFiles();
    case "restore":
      return restoreFiles(project.ports, project.projectId, { kind: "all" });
    case "keepDirectory": {
      const directoryPath = getParentPath(file.relativePath);
      return project.submitEdit({ kind, directoryPath });
    }
    case "moveToFamily": {
      const targetFamilyId = files[step.otherIndex % files.length]!.familyId!;
      return project.submitEdit({ kind, fileId: file.id, targetFamilyId });
    }
    case "keepOnlyOne":
    case "keepAll":
    case "confirm":
    case "reset":
      return project.submitEdit({ kind, familyId: file.familyId! });
    default:
      return project.submitEdit({ kind, fileId: file.id });
  }
}

function ignoreInvalidEdit(error: unknown): void {
  if (getErrorCode(error) !== "invalidEdit") throw error;
}

async function getState(project: EditableProject) {
  return {
    files: sortBy(await project.listFiles(), "id"),
    families: sortBy(await project.listFamilies(), "id"),
  };
}

async function expectInvariants(project: EditableProject): Promise<void> {
  const { files, families } = await getState(project);
  const presentFiles = files.filter(({ location }) => location === "original");

  expect(new Set(presentFiles.map(({ familyId }) => familyId))).toEqual(
    new Set(families.map(({ id }) => id)),
  );
  for (const family of families) {
    const members = files.filter(({ familyId }) => familyId === family.id);
    const keptIds = members
      .filter(({ role }) => role !== "staged")
      .filter(({ location }) => location === "original")
      .map(({ id }) => id);
    expect(members.filter(({ role }) => role === "keep")).toMatchObject([
      { id: family.keepFileId, location: "original" },
    ]);
    const pendingFiles = members.filter(
      ({ role, location }) => role === "staged" && location === "original",
    );
    for (const file of pendingFiles) {
      expect(keptIds).toContain(file.supersededByFileId);
    }
  }
  for (const { choice, role } of presentFiles) {
    if (choice?.role === "keep" || choice?.role === "also-keep") {
      expect(role).not.toBe("staged");
    }
  }
}

test(
  "every file stays in one family with a valid keep and a kept superseder",
  () =>
    fc.assert(
      fc.asyncProperty(
        fileSpecsArbitrary,
        createStepsArbitrary([...EDIT_KINDS, ...OTHER_KINDS]),
        async (fileSpecs, steps) => {
          const project = await createEditableProject(fileSpecs);
          for (const step of steps) {
            await runStep(project, step).catch(ignoreInvalidEdit);
            await expectInvariants(project);
          }
        },
      ),
      PROPERTY_OPTIONS,
    ),
  TIMEOUT_MS,
);

test(
  "undoing every edit gives back the suggestion",
  () =>
    fc.assert(
      fc.asyncProperty(
        fileSpecsArbitrary,
        createStepsArbitrary([...EDIT_KINDS, "undo"]),
        async (fileSpecs, steps) => {
          const project = await createEditableProject(fileSpecs);
          const suggestion = await getState(project);
          for (const step of steps) {
            await runStep(project, step).catch(ignoreInvalidEdit);
          }

          while (await canUndoEdit(project.ports, project.projectId)) {
            await project.undoEdit();
          }

          expect(await getState(project)).toEqual(suggestion);
        },
      ),
      PROPERTY_OPTIONS,
    ),
  TIMEOUT_MS,
);

test(
  "a rescan of unchanged files changes no family and no role",
  () =>
    fc.assert(
      fc.asyncProperty(
        fileSpecsArbitrary,
        createStepsArbitrary([...EDIT_KINDS, "undo", "move"]),
        async (fileSpecs, steps) => {
          const project = await createEditableProject(fileSpecs);
          for (const step of steps) {
            await runStep(project, step).catch(ignoreInvalidEdit);
          }
          const { families } = await getState(project);

          await project.scanAgain();

          expect((await getState(project)).families).toEqual(families);
        },
      ),
      PROPERTY_OPTIONS,
    ),
  TIMEOUT_MS,
);
