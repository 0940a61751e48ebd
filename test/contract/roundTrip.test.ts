import { applyPlan } from "../../src/application/moves/applyPlan";
import { restoreFiles } from "../../src/application/moves/restoreFiles";
import { buildPlan } from "../../src/application/plan/buildPlan";
import { createProject } from "../../src/application/projects/createProject";
import { scanProject } from "../../src/application/scan/scanProject";
import { createTestPorts } from "../support/createTestPorts";
import { FIXTURE_FACTORIES } from "./implementations";

const FILE_PATHS = [
  "Review/lease_v1.docx",
  "lease_v1.docx",
  "lease_v2.docx",
  "2026/Acme/offer_v1.docx",
  "2026/Acme/offer_v2.docx",
];

describe.each(Object.entries(FIXTURE_FACTORIES))("%s", (_, createFixture) => {
  async function createAppliedProject() {
    const { access, readContents } = createFixture(FILE_PATHS);
    const ports = { ...(await createTestPorts()), directoryAccess: access };
    const picked = await access.pickDirectory();
    if (picked === null) throw new Error("pickDirectory resolved null");
    const { project } = await createProject(ports, picked);
    await scanProject(ports, project.id);
    await applyPlan(ports, await buildPlan(ports, project.id));
    return { ports, projectId: project.id, readContents };
  }

  test("stages superseded files, with a suffix on a collision", async () => {
    const { readContents } = await createAppliedProject();

    expect(readContents()).toEqual({
      "Review/lease_v1.docx": "Review/lease_v1.docx",
      "Review/lease_v1 (2).docx": "lease_v1.docx",
      "Review/2026/Acme/offer_v1.docx": "2026/Acme/offer_v1.docx",
      "lease_v2.docx": "lease_v2.docx",
      "2026/Acme/offer_v2.docx": "2026/Acme/offer_v2.docx",
    });
  });

  test("restores every file to its original path", async () => {
    const { ports, projectId, readContents } = await createAppliedProject();

    await restoreFiles(ports, projectId, { kind: "all" });

    expect(readContents()).toEqual(
      Object.fromEntries(FILE_PATHS.map((path) => [path, path])),
    );
  });
});
