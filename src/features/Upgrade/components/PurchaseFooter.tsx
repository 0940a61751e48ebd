import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../../../common/components/Button";
import { usePurchaseFlow } from "../hooks/usePurchaseFlow";
import { StoreNoticeBanner } from "./StoreNoticeBanner";

export function PurchaseFooter(): ReactElement {
  const { t } = useTranslation();
  const flow = usePurchaseFlow();
  const { displayPrice, isLoadingPrice, activeRequest, notice } = flow;

  // Nothing can be bought until its price is on the button.
  function getMainButtonProps(): ButtonProps {
    if (displayPrice === null) {
      return {
        label: t(isLoadingPrice ? "upgrade.loadingPrice" : "common.tryAgain"),
        icon: "refresh",
        isBusy: isLoadingPrice,
        onPress: flow.reloadPrice,
      };
    }
    const isBuying = activeRequest === "buy";
    return {
      label: isBuying
        ? t("upgrade.waitingForStore")
        : t("upgrade.buy", { price: displayPrice }),
      isBusy: isBuying,
      onPress: () => flow.sendRequest("buy"),
    };
  }

  return (
    <>
      {notice && <StoreNoticeBanner notice={notice} />}
      <Button
        {...getMainButtonProps()}
        isDisabled={activeRequest === "restore"}
      />
      <Button
        variant="text"
        label={t("upgrade.restore")}
        isBusy={activeRequest === "restore"}
        isDisabled={activeRequest === "buy"}
        onPress={() => flow.sendRequest("restore")}
      />
    </>
  );
}
