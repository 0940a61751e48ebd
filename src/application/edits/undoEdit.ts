import mapValues from "lodash/mapValues";
import { SheafError } from "../../domain/errors";
import { saveFamilies } from "../families/refreshFamilies";
import type { Ports } from "../ports";
import { runEditTransaction, type EditResult } from "./runEditTransaction";

export async function canUndoEdit(
  ports: Ports,
  projectId: string,
): Promise<boolean> {
  const { corrections } = ports.database;
  return (await corrections.findLatestUndoable(projectId)) !== null;
}

/** Reverses the latest edit. Rejects with "invalidEdit" when there is none. */
export function undoEdit(ports: Ports, projectId: string): Promise<EditResult> {
  return runEditTransaction(ports, projectId, async (transaction) => {
    const { repositories, currentTime, changeWeights } = transaction;
    const correction =
      await repositories.corrections.findLatestUndoable(projectId);
    if (!correction) {
      throw new SheafError(
        "invalidEdit",
        `project ${projectId} has no edit to undo`,
      );
    }

    // These cover every member of the families that the edit touched.
    const previousChoices = new Map(
      correction.previousChoices.map(({ fileId, familyId, choice }) => [
        fileId,
        { familyId, choice },
      ]),
    );
    const files = await repositories.files.listByIds([
      ...previousChoices.keys(),
    ]);
    const changes = await saveFamilies(
      repositories,
      files,
      files.map((file) => ({ ...file, ...previousChoices.get(file.id) })),
    );
    await changeWeights(
      mapValues(correction.weightChanges, (change) => -change),
    );
    await repositories.corrections.markUndone(correction.id, currentTime);
    return { ...changes, correction };
  });
}
