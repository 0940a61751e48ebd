import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../common/components/Dialog";

interface Props {
  fileCount: number;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmRestoreDialog({
  fileCount: count,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible
      icon="restore"
      title={t("history.confirmation.title", { count })}
      message={t("history.confirmation.message")}
      onDismiss={onDismiss}
      actions={[
        { variant: "text", label: t("common.cancel"), onPress: onDismiss },
        {
          label: t("history.confirmation.confirm", { count }),
          onPress() {
            onDismiss();
            onConfirm();
          },
        },
      ]}
    />
  );
}
