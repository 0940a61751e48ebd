import { applyPlan } from "../../../src/application/moves/applyPlan";
import type { BatchProgress } from "../../../src/application/moves/batch";
import { restoreFiles } from "../../../src/application/moves/restoreFiles";
import { buildPlan } from "../../../src/application/plan/buildPlan";
import type { TaskOptions } from "../../../src/application/support/task";
import type {
  FakeDirectoryOptions,
  FakeFileSpec,
} from "../../fakes/directory/fakeDirectoryAccess";
import { createLibsqlConnection } from "../../fakes/libsqlConnection";
import { createEditableProject } from "../../support/createEditableProject";
import { createTestPorts, type TestPorts } from "../../support/createTestPorts";
import { runUntilKilled } from "./killableProcess";

/**
 * A scanned project whose storage overwrites on a collision, so that a missing
 * check in the app loses a file. Files are addressed by their original path.
 */
export async function createMoveProject(
  files: readonly FakeFileSpec[],
  options: FakeDirectoryOptions = {},
) {
  const connection = createLibsqlConnection();
  const ports = await createTestPorts(connection);
  const project = await createEditableProject(files, {
    ports,
    onCollision: "overwrite",
    ...options,
  });
  const { projectId, getFile } = project;
  const { database } = ports;

  return {
    ...project,
    listRecords: () => database.moveRecords.listByProject(projectId),
    getStatus: async () =>
      (await database.projects.findById(projectId))?.status,
    buildPlan: () => buildPlan(ports, projectId),
    moveFiles: async (options?: TaskOptions<BatchProgress>) =>
      applyPlan(ports, await buildPlan(ports, projectId), options),
    restoreAll: (options?: TaskOptions<BatchProgress>) =>
      restoreFiles(ports, projectId, { kind: "all" }, options),
    restoreFile: async (path: string) =>
      restoreFiles(ports, projectId, {
        kind: "file",
        fileId: (await getFile(path)).id,
      }),
    runUntilKilled: (
      stepLimit: number,
      task: (ports: TestPorts) => Promise<unknown>,
    ) => runUntilKilled(ports, connection, stepLimit, task),
  };
}

export type MoveProject = Awaited<ReturnType<typeof createMoveProject>>;

export async function createAppliedProject(
  ...parameters: Parameters<typeof createMoveProject>
): Promise<MoveProject> {
  const project = await createMoveProject(...parameters);
  await project.moveFiles();
  return project;
}
