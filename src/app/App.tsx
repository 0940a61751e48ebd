import type { ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { FailureState } from "../common/components/FailureState";
import { DataProviders } from "./DataProviders";
import type { Services } from "./services";
import { Startup } from "./Startup";
import { StartupFrame } from "./StartupFrame";
import { ThemeProvider } from "./ThemeProvider";

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <StartupFrame>
      <FailureState errorCode="unknown" onRetry={() => resetErrorBoundary()} />
    </StartupFrame>
  );
}

interface Props {
  services: Services;
  /** Called when the splash screen can be hidden. */
  onReady?: () => void;
}

export function App({ services, onReady }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DataProviders services={services}>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={RenderFailure}>
              <Startup onReady={onReady} />
            </ErrorBoundary>
          </ThemeProvider>
        </DataProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
