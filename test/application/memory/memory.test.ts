import { applyEdit } from "../../../src/application/edits/applyEdit";
import { saveEntitlement } from "../../../src/application/entitlement/saveEntitlement";
import { clearMemory } from "../../../src/application/memory/clearMemory";
import { getActiveWeights } from "../../../src/application/memory/getActiveWeights";
import { saveSettings } from "../../../src/application/settings/settings";
import { createScannedProject } from "../../support/createScannedProject";
import { createTestPorts } from "../../support/createTestPorts";

/** A Pro owner who has preferred "final" over "signed" once. */
async function createProjectWithWeights() {
  const { ports, projectId } = await createScannedProject([
    "lease_final.pdf",
    "lease_signed.pdf",
  ]);
  await saveEntitlement(ports, "order-1");
  const files = await ports.database.files.listByProject(projectId);
  const fileId = files.find((file) => file.name === "lease_final.pdf")!.id;
  await applyEdit(ports, projectId, { kind: "setKeep", fileId });
  return { ports, projectId };
}

describe("getActiveWeights", () => {
  test("returns the learned weights with Pro and memory on", async () => {
    const { ports } = await createProjectWithWeights();

    expect(Object.fromEntries(await getActiveWeights(ports))).toEqual({
      final: 2,
      signed: -2,
    });
  });

  test("reads no weight without Pro", async () => {
    const ports = await createTestPorts();
    const listAll = jest.spyOn(ports.database.memoryWeights, "listAll");

    expect((await getActiveWeights(ports)).size).toBe(0);
    expect(listAll).not.toHaveBeenCalled();
  });

  test("reads no weight while memory is off", async () => {
    const { ports } = await createProjectWithWeights();
    await saveSettings(ports, { isMemoryEnabled: false });
    const listAll = jest.spyOn(ports.database.memoryWeights, "listAll");

    expect((await getActiveWeights(ports)).size).toBe(0);
    expect(listAll).not.toHaveBeenCalled();
  });

  test("returns the earlier weights when memory is turned on again", async () => {
    const { ports } = await createProjectWithWeights();
    await saveSettings(ports, { isMemoryEnabled: false });

    await saveSettings(ports, { isMemoryEnabled: true });

    expect((await getActiveWeights(ports)).get("final")).toBe(2);
  });
});

describe("clearMemory", () => {
  test("removes every weight", async () => {
    const { ports } = await createProjectWithWeights();

    await clearMemory(ports);

    expect(await ports.database.memoryWeights.listAll()).toEqual([]);
  });

  test("ends undo", async () => {
    const { ports, projectId } = await createProjectWithWeights();

    await clearMemory(ports);

    const { corrections } = ports.database;
    expect(await corrections.findLatestUndoable(projectId)).toBeNull();
  });

  test("keeps the Corrections", async () => {
    const { ports, projectId } = await createProjectWithWeights();

    await clearMemory(ports);

    const { corrections } = ports.database;
    expect(await corrections.listByProject(projectId)).toHaveLength(1);
  });
});
