import { existsSync } from "node:fs";
import { getAuditJson } from "../../src/application/export/getAuditJson";
import { applyPlan } from "../../src/application/moves/applyPlan";
import type { BatchResult } from "../../src/application/moves/batch";
import { restoreFiles } from "../../src/application/moves/restoreFiles";
import { buildPlan } from "../../src/application/plan/buildPlan";
import type { Ports } from "../../src/application/ports";
import type { PickedDirectory } from "../../src/application/ports/directoryAccess";
import { createProject } from "../../src/application/projects/createProject";
import { findProjectByLocation } from "../../src/application/projects/findProjectByLocation";
import { scanProject } from "../../src/application/scan/scanProject";
import { startApp } from "../../src/application/startApp";
import { SheafError } from "../../src/domain/errors";
import { createAuditText } from "../../src/features/Export/createAuditText";
import { createHeadlessPorts } from "./createHeadlessPorts";
import { hideDatabaseFiles } from "./hideDatabaseFiles";
import { createNodeDirectoryAccess } from "./nodeDirectoryAccess";
import type { CommandLine } from "./parseCommandLine";
import { withDatabaseFile } from "./withDatabaseFile";

function createNotScannedError(commandLine: CommandLine): SheafError {
  return new SheafError(
    "projectNotFound",
    `${commandLine.databasePath} holds no scan of ${commandLine.directoryPath}; run scan first`,
  );
}

function throwIfAccessLost(result: BatchResult): void {
  if (result.stopReason !== "accessLost") return;
  throw new SheafError(
    "accessLost",
    `access ended with ${result.remainingFileIds.length} files remaining`,
  );
}

async function scanDirectory(
  ports: Ports,
  picked: PickedDirectory,
): Promise<string> {
  const { project } = await createProject(ports, picked);
  await scanProject(ports, project.id);
  return project.id;
}

async function runOnLastScan(
  ports: Ports,
  commandLine: CommandLine,
): Promise<string> {
  const project = await findProjectByLocation(ports, commandLine.directoryPath);
  if (!project?.scannedAt) throw createNotScannedError(commandLine);

  if (commandLine.command === "export") {
    // Loading the PDF library would slow down the other commands.
    const { exportToDirectory } = await import("./exportToDirectory");
    await exportToDirectory(ports, project.id, commandLine.outputDirectory);
  } else if (commandLine.command === "apply") {
    const plan = await buildPlan(ports, project.id);
    throwIfAccessLost(await applyPlan(ports, plan));
  } else {
    throwIfAccessLost(await restoreFiles(ports, project.id, { kind: "all" }));
  }
  return project.id;
}

/** Resolves with the audit JSON of the directory's project. */
export async function runCommand(commandLine: CommandLine): Promise<string> {
  const { command, directoryPath, databasePath } = commandLine;
  const directoryAccess = hideDatabaseFiles(
    createNodeDirectoryAccess(directoryPath),
    databasePath,
  );
  // Both checks come first, so that their refusal creates no database file.
  const picked =
    command === "scan" ? await directoryAccess.pickDirectory() : null;
  if (!picked && !existsSync(databasePath)) {
    throw createNotScannedError(commandLine);
  }

  return withDatabaseFile(databasePath, async (database) => {
    const ports = await createHeadlessPorts(database, directoryAccess);
    await startApp(ports);
    const projectId = picked
      ? await scanDirectory(ports, picked)
      : await runOnLastScan(ports, commandLine);
    return getAuditJson(ports, projectId, createAuditText("en"));
  });
}
