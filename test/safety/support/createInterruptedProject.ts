import { applyPlan } from "../../../src/application/moves/applyPlan";
import type { FakeFileSpec } from "../../fakes/directory/fakeDirectoryAccess";
import { createMoveProject, type MoveProject } from "./createMoveProject";

/** A project whose move batch died directly after its first `operation`. */
export async function createInterruptedProject(
  files: readonly FakeFileSpec[],
  operation: "createDirectory" | "renameFile" | "moveFile",
): Promise<MoveProject> {
  for (let stepLimit = 0, wasKilled = true; wasKilled; stepLimit++) {
    const project = await createMoveProject(files);
    const plan = await project.buildPlan();
    wasKilled = await project.runUntilKilled(stepLimit, (ports) =>
      applyPlan(ports, plan),
    );
    if (project.directory.callCounts[operation] > 0) return project;
  }
  throw new RangeError(`the batch never calls ${operation}`);
}
