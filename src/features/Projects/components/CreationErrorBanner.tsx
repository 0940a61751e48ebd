import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../common/components/Banner";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";
import type { ProjectCreation } from "../hooks/useProjectCreation";

export function CreationErrorBanner({
  creation: { errorCode, clearError },
}: {
  creation: ProjectCreation;
}): ReactElement | null {
  const { t } = useTranslation();
  const message = errorCode && t(`errors.${errorCode}`);
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <Banner
      tone="error"
      icon="folder-alert-outline"
      message={message}
      onDismiss={clearError}
    />
  );
}
