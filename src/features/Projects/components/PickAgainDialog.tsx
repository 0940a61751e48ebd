import { useMutation } from "@tanstack/react-query";
import noop from "lodash/noop";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/services";
import { relinkDirectory } from "../../../application/access/relinkDirectory";
import { Banner } from "../../../common/components/Banner";
import { Dialog } from "../../../common/components/Dialog";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";
import { getErrorCode } from "../../../domain/errors";
import { useProject } from "../hooks/useProjects";

interface Props {
  projectId: string;
  onClose: (isGranted: boolean) => void;
}

export function PickAgainDialog({ projectId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const directoryName = useProject(projectId).data?.directoryDisplayName ?? "";
  const relink = useMutation({
    async mutationFn() {
      const picked = await services.directoryAccess.pickDirectory();
      if (picked !== null) await relinkDirectory(services, projectId, picked);
      return picked !== null;
    },
    onSuccess(isPicked) {
      if (isPicked) onClose(true);
    },
    // The dialog shows the error in place of the default snackbar.
    onError: noop,
  });
  const errorCode = relink.isError ? getErrorCode(relink.error) : null;
  useAnnouncement(errorCode && t(`errors.${errorCode}`));

  return (
    <Dialog
      isVisible
      icon="folder-key-outline"
      title={t("projects.pickAgain.title", { directoryName })}
      message={t("projects.pickAgain.message")}
      onDismiss={relink.isPending ? undefined : () => onClose(false)}
      actions={[
        {
          label: t("projects.pickAgain.decline"),
          variant: "text",
          isDisabled: relink.isPending,
          onPress: () => onClose(false),
        },
        {
          label: relink.isPending
            ? t("projects.pickAgain.checking")
            : t("projects.pickAgain.choose"),
          isBusy: relink.isPending,
          onPress: () => relink.mutate(),
        },
      ]}
    >
      {errorCode && (
        <Banner
          tone="warning"
          icon="folder-alert-outline"
          title={
            errorCode === "differentDirectory"
              ? t("projects.pickAgain.mismatchTitle")
              : undefined
          }
          message={t(`errors.${errorCode}`)}
        />
      )}
    </Dialog>
  );
}
