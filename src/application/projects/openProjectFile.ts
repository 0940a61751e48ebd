import { SheafError } from "../../domain/errors";
import type { Ports } from "../ports";
import { withProjectDirectory } from "./withProjectDirectory";

/** Opens the file in the system viewer, from its original path or Review. */
export async function openProjectFile(
  ports: Ports,
  fileId: string,
): Promise<void> {
  const [file] = await ports.database.files.listByIds([fileId]);
  if (!file || file.location === "missing") {
    throw new SheafError("notFound", `file ${fileId} is unknown or missing`);
  }
  await withProjectDirectory(ports, file.projectId, async (directory) => {
    const path = file.reviewPath ?? file.relativePath;
    await ports.fileViewer.openFile(await directory.getFileUri(path));
  });
}
