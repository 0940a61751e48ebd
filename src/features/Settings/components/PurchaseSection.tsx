import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/routes";
import { useServices } from "../../../app/services";
import { restorePurchases } from "../../../application/billing/restorePurchases";
import { CardList } from "../../../common/components/Card";
import { IconTile } from "../../../common/components/IconTile";
import { ListRow } from "../../../common/components/ListRow";
import { SectionHeader } from "../../../common/components/SectionHeader";
import { useSnackbar } from "../../../common/hooks/useSnackbar";
import {
  useEntitlement,
  useEntitlementRefresh,
} from "../../Upgrade/hooks/useEntitlement";

export function PurchaseSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const services = useServices();
  const { showSnackbar } = useSnackbar();
  const { isPro } = useEntitlement();
  const refreshEntitlement = useEntitlementRefresh();
  const restoration = useMutation({
    mutationFn: () => restorePurchases(services),
    async onSuccess(outcome) {
      await refreshEntitlement();
      showSnackbar({
        text:
          outcome === "restored"
            ? t("upgrade.unlocked")
            : t("upgrade.notice.nothingToRestore"),
      });
    },
  });
  return (
    <>
      <SectionHeader title={t("settings.purchase.section")} />
      <CardList>
        <ListRow
          hasChevron
          leading={
            <IconTile
              icon={isPro ? "check-decagram" : "star-four-points-outline"}
              tone={isPro ? "success" : "accent"}
            />
          }
          title={t("upgrade.title")}
          subtitle={t(`settings.purchase.${isPro ? "owned" : "offer"}`)}
          onPress={() => navigation.navigate("Upgrade", { reason: "browse" })}
        />
        <ListRow
          leading={<IconTile icon="restore" tone="neutral" />}
          title={t("upgrade.restore")}
          subtitle={
            restoration.isPending
              ? t("upgrade.waitingForStore")
              : t("settings.purchase.restoreHint")
          }
          isDisabled={restoration.isPending}
          onPress={() => restoration.mutate()}
        />
      </CardList>
    </>
  );
}
