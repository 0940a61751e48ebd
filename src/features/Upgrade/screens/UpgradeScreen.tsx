import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../../app/routes";
import { AppBar } from "../../../common/components/AppBar";
import { Button } from "../../../common/components/Button";
import { Screen } from "../../../common/components/Screen";
import { ScrollContent } from "../../../common/components/ScrollContent";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";
import { useSnackbar } from "../../../common/hooks/useSnackbar";
import { BenefitList } from "../components/BenefitList";
import { PurchaseFooter } from "../components/PurchaseFooter";
import { UpgradeHeader } from "../components/UpgradeHeader";
import { useEntitlement } from "../hooks/useEntitlement";

export function UpgradeScreen({
  navigation,
  route,
}: ScreenProps<"Upgrade">): ReactElement {
  const { reason } = route.params;
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { isPro } = useEntitlement();
  const hasDeferredAction = reason !== "browse";
  useAnnouncement(
    isPro && !hasDeferredAction ? t("upgrade.owned.title") : null,
  );

  // `useProGate` runs the deferred action when its screen regains focus.
  const returnToCaller = useEffectEvent(() => {
    showSnackbar({ text: t("upgrade.unlocked"), survivesNavigation: true });
    if (navigation.isFocused()) navigation.goBack();
  });
  useEffect(() => {
    if (isPro && hasDeferredAction) returnToCaller();
  }, [isPro, hasDeferredAction]);

  return (
    <Screen
      hasBackdrop
      header={<AppBar leading="close" />}
      footer={
        isPro ? (
          <Button
            label={t("common.done")}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <PurchaseFooter />
        )
      }
    >
      <ScrollContent isCentered>
        <UpgradeHeader reason={reason} isOwned={isPro} />
        <BenefitList reason={reason} isOwned={isPro} />
      </ScrollContent>
    </Screen>
  );
}
