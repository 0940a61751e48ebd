import { recordProjectCompletion } from "../../../src/application/entitlement/recordProjectCompletion";
import { saveEntitlement } from "../../../src/application/entitlement/saveEntitlement";
import { createProject } from "../../../src/application/projects/createProject";
import { listProjects } from "../../../src/application/projects/listProjects";
import { createDraftProject } from "../../support/createScannedProject";
import { createTestPorts, type TestPorts } from "../../support/createTestPorts";

function pickNewDirectory(ports: TestPorts) {
  return ports.directoryAccess.addDirectory("Taxes", []).grantAccess();
}

async function listProjectNames(ports: TestPorts) {
  return (await listProjects(ports)).map(({ name }) => name);
}

test("creates the free project as a draft named after its directory", async () => {
  const ports = await createTestPorts();

  await createProject(ports, pickNewDirectory(ports));

  expect(await listProjects(ports)).toMatchObject([
    { name: "Taxes", status: "draft", isFreeProject: true },
  ]);
});

test("opens the project of a known directory, even past the free limit", async () => {
  const { ports, projectId, directory } = await createDraftProject([]);
  await recordProjectCompletion(ports, projectId);

  const result = await createProject(ports, directory.grantAccess());

  expect(result).toMatchObject({
    isExisting: true,
    project: { id: projectId },
  });
});

test("refuses a second project without Pro", async () => {
  const { ports } = await createDraftProject([]);

  await expect(
    createProject(ports, pickNewDirectory(ports)),
  ).rejects.toMatchObject({ code: "proRequired" });
});

test("creates a second project with Pro", async () => {
  const { ports } = await createDraftProject([]);
  await saveEntitlement(ports, "transaction");

  const { project } = await createProject(ports, pickNewDirectory(ports));

  expect(project.isFreeProject).toBe(false);
  expect(await listProjectNames(ports)).toEqual(["Taxes", "Documents"]);
});

test("replaces the unfinished free project on request", async () => {
  const { ports, projectId } = await createDraftProject([]);

  await createProject(ports, pickNewDirectory(ports), {
    replacedProjectId: projectId,
  });

  expect(await listProjectNames(ports)).toEqual(["Taxes"]);
});

test("refuses to replace a free project that is complete", async () => {
  const { ports, projectId } = await createDraftProject([]);
  await recordProjectCompletion(ports, projectId);

  await expect(
    createProject(ports, pickNewDirectory(ports), {
      replacedProjectId: projectId,
    }),
  ).rejects.toMatchObject({ code: "proRequired" });
});

test("keeps the replaced project when the new one cannot be saved", async () => {
  const { ports, projectId } = await createDraftProject([]);
  ports.secureStorage.setItem = () => Promise.reject(new Error("locked"));

  await expect(
    createProject(ports, pickNewDirectory(ports), {
      replacedProjectId: projectId,
    }),
  ).rejects.toThrow("locked");

  expect(await listProjectNames(ports)).toEqual(["Documents"]);
});

test("creates no second free project when the first cannot be removed", async () => {
  const { ports, projectId } = await createDraftProject([]);
  await ports.batchMutex.acquire();

  await expect(
    createProject(ports, pickNewDirectory(ports), {
      replacedProjectId: projectId,
    }),
  ).rejects.toMatchObject({ code: "batchInProgress" });

  expect(await listProjectNames(ports)).toEqual(["Documents"]);
});
