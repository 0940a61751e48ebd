import { useIsFetching } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { type ReactElement, useEffect } from "react";
import { FailureState } from "../common/components/FailureState";
import { OverlayBackground } from "../common/components/OverlayBackground";
import { Skeleton } from "../common/components/Skeleton";
import { FONT_ASSETS } from "../common/theme/fonts";
import { getErrorCode } from "../domain/errors";
import { AccessRecoveryProvider } from "../features/Projects/components/AccessRecoveryProvider";
import { useStartupQuery } from "../features/Projects/hooks/useStartupQuery";
import { useBillingConnection } from "../features/Upgrade/hooks/useBillingConnection";
import { Navigator } from "./Navigator";
import { queryKeys } from "./queryKeys";
import { StartupFrame } from "./StartupFrame";
import { useLanguageSetting } from "./useLanguageSetting";

interface Props {
  onReady?: () => void;
}

/** Mounts the navigator once migrations and journal recovery have run. */
export function Startup({ onReady }: Props): ReactElement | null {
  useLanguageSetting();
  useBillingConnection();
  const startup = useStartupQuery();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const canDrawText = areFontsLoaded || fontError !== null;
  const isLoadingSettings = useIsFetching({ queryKey: queryKeys.settings }) > 0;

  useEffect(() => {
    if (canDrawText && !isLoadingSettings) onReady?.();
  }, [canDrawText, isLoadingSettings, onReady]);

  if (!canDrawText) return null;
  if (startup.isSuccess) {
    return (
      <AccessRecoveryProvider>
        <OverlayBackground>
          <Navigator />
        </OverlayBackground>
      </AccessRecoveryProvider>
    );
  }
  return (
    <StartupFrame>
      {startup.isError ? (
        <FailureState
          errorCode={getErrorCode(startup.error)}
          onRetry={() => void startup.refetch()}
        />
      ) : (
        <Skeleton rowCount={3} />
      )}
    </StartupFrame>
  );
}
