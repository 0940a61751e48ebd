import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { queryKeys } from "../../../app/queryKeys";
import { useServices } from "../../../app/services";
import { clearMemory } from "../../../application/memory/clearMemory";
import { Dialog } from "../../../common/components/Dialog";
import { useSnackbar } from "../../../common/hooks/useSnackbar";

export function ClearMemoryDialog({
  onDismiss,
}: {
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { showSnackbar } = useSnackbar();
  const clearing = useMutation({
    mutationFn: () => clearMemory(services),
    onSuccess() {
      showSnackbar({ text: t("settings.clearMemory.done") });
      void queryClient.invalidateQueries({ queryKey: queryKeys.memoryWeights });
    },
    onSettled: onDismiss,
  });
  return (
    <Dialog
      isVisible
      icon="eraser"
      tone="warning"
      title={t("settings.clearMemory.question")}
      message={t("settings.clearMemory.message")}
      onDismiss={onDismiss}
      actions={[
        { label: t("common.cancel"), variant: "text", onPress: onDismiss },
        {
          label: t("settings.clearMemory.confirm"),
          variant: "destructive",
          isBusy: clearing.isPending,
          onPress: () => clearing.mutate(),
        },
      ]}
    />
  );
}
