import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import isEqual from "lodash/isEqual";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import { applyEdit } from "../../../application/edits/applyEdit";
import { undoEdit } from "../../../application/edits/undoEdit";
import type { FamilyChanges } from "../../../application/families/refreshFamilies";
import {
  type SnackbarMessage,
  useSnackbar,
} from "../../../common/hooks/useSnackbar";
import { getErrorCode } from "../../../domain/errors";
import { patchFamilies } from "../../../domain/families/familyList";
import type { Edit } from "../../../domain/model/correction";
import type { Family } from "../../../domain/model/family";
import { getFamiliesKey } from "./familyQueries";

interface EditActions {
  /** Never rejects: a failure is shown in the snackbar. */
  submitEdit(edit: Edit): Promise<void>;
  undoLastEdit(): Promise<void>;
}

/** Patches the family list, which is slow to reload, and reloads the rest. */
async function updateCaches(
  queryClient: QueryClient,
  projectId: string,
  { savedFamilies, removedFamilyIds }: FamilyChanges,
): Promise<void> {
  const familiesKey = getFamiliesKey(projectId);
  // Patching an outdated list would mark it as current.
  const isListOutdated = queryClient.getQueryState(familiesKey)?.isInvalidated;
  if (!isListOutdated) {
    queryClient.setQueryData<Family[]>(
      familiesKey,
      (families) =>
        families && patchFamilies(families, savedFamilies, removedFamilyIds),
    );
  }
  await queryClient.invalidateQueries({
    queryKey: queryKeys.project(projectId),
    predicate: ({ queryKey }) =>
      isListOutdated || !isEqual(queryKey, familiesKey),
  });
  void queryClient.invalidateQueries({ queryKey: queryKeys.memoryWeights });
  void queryClient.invalidateQueries({ queryKey: queryKeys.projects });
}

export function useEditActions(projectId: string): EditActions {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { showSnackbar } = useSnackbar();
  const isSavingRef = useRef(false);

  async function saveChange(
    runChange: () => Promise<FamilyChanges>,
    message: SnackbarMessage,
  ): Promise<void> {
    // A second tap would act on a screen that does not show the first one yet.
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      await updateCaches(queryClient, projectId, await runChange());
      showSnackbar(message);
    } catch (error) {
      showSnackbar({ text: t(`errors.${getErrorCode(error)}`) });
    } finally {
      isSavingRef.current = false;
    }
  }

  function undoLastEdit(): Promise<void> {
    return saveChange(() => undoEdit(services, projectId), {
      text: t("families.edited.undone"),
    });
  }

  function submitEdit(edit: Edit): Promise<void> {
    return saveChange(() => applyEdit(services, projectId, edit), {
      text: t(`families.edited.${edit.kind}`),
      // The family picker closes after its edit.
      survivesNavigation: edit.kind === "moveToFamily",
      action: {
        label: t("families.action.undo"),
        onPress: () => void undoLastEdit(),
      },
    });
  }

  return { submitEdit, undoLastEdit };
}
