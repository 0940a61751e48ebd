import { createProject } from "../../src/application/projects/createProject";
import { scanProject } from "../../src/application/scan/scanProject";
import type {
  FakeDirectory,
  FakeDirectoryOptions,
  FakeFileSpec,
} from "../fakes/directory/fakeDirectoryAccess";
import { createTestPorts, type TestPorts } from "./createTestPorts";

export interface TestProject {
  ports: TestPorts;
  projectId: string;
  directory: FakeDirectory;
}

interface TestProjectOptions extends FakeDirectoryOptions {
  /** Defaults to a fresh install. A second project on one install needs Pro. */
  ports?: TestPorts;
  name?: string;
}

export async function createDraftProject(
  files: readonly FakeFileSpec[],
  { ports, name = "Documents", ...directoryOptions }: TestProjectOptions = {},
): Promise<TestProject> {
  ports ??= await createTestPorts();
  const directory = ports.directoryAccess.addDirectory(
    name,
    files,
    directoryOptions,
  );
  const { project } = await createProject(ports, directory.grantAccess());
  return { ports, projectId: project.id, directory };
}

export async function createScannedProject(
  files: readonly FakeFileSpec[],
  options?: TestProjectOptions,
): Promise<TestProject> {
  const project = await createDraftProject(files, options);
  await scanProject(project.ports, project.projectId);
  return project;
}
