import { saveEntitlement } from "../../../src/application/entitlement/saveEntitlement";
import { saveSettings } from "../../../src/application/settings/settings";
import {
  createEditableProject,
  type EditableProject,
} from "../../support/createEditableProject";

const FINAL = "lease final.docx";
const SIGNED = "lease signed.docx";

async function createProProject(paths = [FINAL, SIGNED]) {
  const project = await createEditableProject(paths);
  await saveEntitlement(project.ports, "transaction-1");
  return project;
}

async function getWeights({ ports }: EditableProject) {
  const weights = await ports.database.memoryWeights.listAll();
  return Object.fromEntries(
    weights.map(({ marker, weight }) => [marker, weight]),
  );
}

function saveWeight(
  { ports }: EditableProject,
  marker: string,
  weight: number,
) {
  return ports.database.memoryWeights.saveAll([
    { marker, weight, updatedAt: 0 },
  ]);
}

test("set as keep raises the chosen markers and lowers the rejected ones", async () => {
  const project = await createProProject();

  await project.editFile("setKeep", FINAL);

  expect(await getWeights(project)).toEqual({ final: 2, signed: -2 });
});

test("a marker that both files have keeps its weight", async () => {
  const project = await createProProject([FINAL, "lease final signed.docx"]);

  await project.editFile("setKeep", FINAL);

  expect(await getWeights(project)).toEqual({ signed: -2 });
});

test("also keep only raises the chosen markers", async () => {
  const project = await createProProject();

  await project.editFile("alsoKeep", FINAL);

  expect(await getWeights(project)).toEqual({ final: 2 });
});

test("a split changes no weight", async () => {
  const project = await createProProject();

  await project.editFile("split", FINAL);

  expect(await getWeights(project)).toEqual({});
});

test("weights stop at 20 in both directions", async () => {
  const project = await createProProject();
  await saveWeight(project, "final", 19);
  await saveWeight(project, "signed", -20);

  await project.editFile("setKeep", FINAL);

  expect(await getWeights(project)).toEqual({ final: 20, signed: -20 });
});

test("undo reverses only the change that was applied", async () => {
  const project = await createProProject();
  await saveWeight(project, "final", 19);
  await project.editFile("setKeep", FINAL);

  await project.undoEdit();

  expect(await getWeights(project)).toEqual({ final: 19 });
});

test("a new weight changes scores from the next scan", async () => {
  const project = await createProProject();
  const { score } = await project.getFile(FINAL);

  await project.editFile("setKeep", FINAL);
  expect((await project.getFile(FINAL)).score).toBe(score);

  await project.scanAgain();
  expect((await project.getFile(FINAL)).score).toBe(score + 2);
});

test("an edit keeps the memory points of the last scan", async () => {
  const project = await createProProject();
  await saveWeight(project, "final", 4);
  await project.scanAgain();
  const { reasons } = await project.getFile(FINAL);

  await project.editFile("alsoKeep", FINAL);

  expect((await project.getFile(FINAL)).reasons).toEqual(reasons);
});

test("no weight is written without Pro", async () => {
  const project = await createEditableProject([FINAL, SIGNED]);

  await project.editFile("setKeep", FINAL);

  expect(await getWeights(project)).toEqual({});
});

test("no weight is written while memory is off, not even by an undo", async () => {
  const project = await createProProject();
  await project.editFile("setKeep", FINAL);
  await saveSettings(project.ports, { isMemoryEnabled: false });

  await project.undoEdit();

  expect(await getWeights(project)).toEqual({ final: 2, signed: -2 });
});
