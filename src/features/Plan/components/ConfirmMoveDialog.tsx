import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/routes";
import { Banner } from "../../../common/components/Banner";
import { Dialog } from "../../../common/components/Dialog";
import { formatLocation } from "../formatLocation";
import type { PlanOverview } from "../hooks/usePlan";

interface Props {
  overview: PlanOverview;
  onDismiss: () => void;
}

/** The second confirmation, which is the only way to start a move. */
export function ConfirmMoveDialog({
  overview: { plan, directoryName, usesFreeProject },
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isConfirmedRef = useRef(false);
  const count = plan.moves.length;
  const location = formatLocation(directoryName, plan.reviewDirectoryName);

  function startMove(): void {
    if (isConfirmedRef.current) return;
    isConfirmedRef.current = true;
    onDismiss();
    // Replacing this screen means that Back cannot return to a finished plan.
    navigation.replace("MoveResult", { projectId: plan.projectId, plan });
  }

  return (
    <Dialog
      isVisible
      icon="tray-arrow-down"
      title={t("plan.confirmation.title", { count })}
      message={t("plan.confirmation.message", { count, location })}
      onDismiss={onDismiss}
      actions={[
        { variant: "text", label: t("common.cancel"), onPress: onDismiss },
        {
          label: t("plan.confirmation.confirm", { count }),
          onPress: startMove,
        },
      ]}
    >
      {usesFreeProject && (
        <Banner
          tone="accent"
          icon="gift-outline"
          message={t("plan.confirmation.freeProject")}
        />
      )}
    </Dialog>
  );
}
