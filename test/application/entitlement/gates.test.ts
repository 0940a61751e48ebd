import {
  getProjectAllowance,
  requireBatchExport,
  willUseFreeProject,
} from "../../../src/application/entitlement/gates";
import { saveEntitlement } from "../../../src/application/entitlement/saveEntitlement";
import { createExport } from "../../../src/application/export/createExport";
import { buildPlan } from "../../../src/application/plan/buildPlan";
import { removeProject } from "../../../src/application/projects/removeProject";
import { scanProject } from "../../../src/application/scan/scanProject";
import { createAuditText } from "../../../src/features/Export/createAuditText";
import { createAppliedProject } from "../../safety/support/createMoveProject";
import { createScannedProject } from "../../support/createScannedProject";
import { createTestPorts } from "../../support/createTestPorts";

const FILES = ["lease_v1.docx", "lease_v2.docx"];

describe("the free project", () => {
  test("is available on a fresh install", async () => {
    const ports = await createTestPorts();

    expect(await getProjectAllowance(ports)).toEqual({ kind: "free" });
  });

  test("is in progress until a file moves or an export is made", async () => {
    const { ports, projectId } = await createScannedProject(FILES);
    await buildPlan(ports, projectId);

    expect(await getProjectAllowance(ports)).toMatchObject({
      kind: "freeInProgress",
      project: { id: projectId },
    });
  });

  test("is used up by a move", async () => {
    const { ports } = await createAppliedProject(FILES);

    expect((await getProjectAllowance(ports)).kind).toBe("upgradeRequired");
  });

  test("is used up by an export", async () => {
    const { ports, projectId } = await createScannedProject(FILES);

    await createExport(ports, {
      projectIds: [projectId],
      formats: ["csv"],
      text: createAuditText("en"),
    });

    expect((await getProjectAllowance(ports)).kind).toBe("upgradeRequired");
  });

  test("is renewed by removing an unfinished project", async () => {
    const { ports, projectId } = await createScannedProject(FILES);

    await removeProject(ports, projectId);

    expect((await getProjectAllowance(ports)).kind).toBe("free");
  });

  test("is not renewed by removing a completed project", async () => {
    const { ports, projectId } = await createAppliedProject(FILES);

    await removeProject(ports, projectId);

    expect((await getProjectAllowance(ports)).kind).toBe("upgradeRequired");
  });

  test("is not renewed by a rescan", async () => {
    const { ports, projectId } = await createAppliedProject(FILES);

    await scanProject(ports, projectId);

    expect((await getProjectAllowance(ports)).kind).toBe("upgradeRequired");
  });
});

describe("the notice about using the free project", () => {
  test("applies before the first move", async () => {
    const { ports, projectId } = await createScannedProject(FILES);

    expect(await willUseFreeProject(ports, projectId)).toBe(true);
  });

  test("does not apply after the first move", async () => {
    const { ports, projectId } = await createAppliedProject(FILES);

    expect(await willUseFreeProject(ports, projectId)).toBe(false);
  });

  test("does not apply to a Pro owner", async () => {
    const { ports, projectId } = await createScannedProject(FILES);
    await saveEntitlement(ports, "order-1");

    expect(await willUseFreeProject(ports, projectId)).toBe(false);
  });
});

test("Pro allows a project after the free one is used up", async () => {
  const { ports } = await createAppliedProject(FILES);

  await saveEntitlement(ports, "order-1");

  expect(await getProjectAllowance(ports)).toEqual({ kind: "pro" });
});

test("batch export is refused without Pro", async () => {
  const ports = await createTestPorts();

  await expect(requireBatchExport(ports)).rejects.toMatchObject({
    code: "proRequired",
  });
});

test("batch export is allowed with Pro", async () => {
  const ports = await createTestPorts();
  await saveEntitlement(ports, "order-1");

  await expect(requireBatchExport(ports)).resolves.toBeUndefined();
});

test.each(["{", '{"proOwned":"yes"}'])(
  "the corrupt Entitlement %p grants nothing",
  async (storedText) => {
    const ports = await createTestPorts();
    await ports.secureStorage.setItem("entitlement", storedText);

    expect((await getProjectAllowance(ports)).kind).toBe("free");
  },
);
