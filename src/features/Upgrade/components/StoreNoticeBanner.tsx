import type { TFunction } from "i18next";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";
import { Banner } from "../../../common/components/Banner";
import { useAnnouncement } from "../../../common/hooks/useAnnouncement";
import type { StoreNotice } from "../hooks/usePurchaseFlow";

// At large text sizes the banner scrolls, so the buttons stay on screen.
const MAX_WINDOW_HEIGHT_RATIO = 0.3;

function getBannerProps(
  t: TFunction,
  notice: StoreNotice,
): ComponentProps<typeof Banner> {
  if (notice.kind !== "error") {
    return {
      tone: "info",
      icon: notice.kind === "pending" ? "clock-outline" : "information-outline",
      message: t(`upgrade.notice.${notice.kind}`),
    };
  }
  const message = t(`errors.${notice.errorCode}`);
  switch (notice.errorCode) {
    case "storeTimeout":
      return { tone: "warning", icon: "timer-sand", message };
    case "storeUnreachable":
      return { tone: "warning", icon: "cloud-off-outline", message };
    default:
      return { tone: "error", icon: "alert-circle-outline", message };
  }
}

export function StoreNoticeBanner({
  notice,
}: {
  notice: StoreNotice;
}): ReactElement {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const bannerProps = getBannerProps(t, notice);
  useAnnouncement(bannerProps.message);
  return (
    <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
      <Banner {...bannerProps} />
    </ScrollView>
  );
}
