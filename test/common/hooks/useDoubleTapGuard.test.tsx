import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { useDoubleTapGuard } from "../../../src/common/hooks/useDoubleTapGuard";
import { DOUBLE_TAP_TIMEOUT_MS } from "../../../src/common/theme/tokens";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const Stack = createNativeStackNavigator();

function FocusedScreen({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Test">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderGuard() {
  return renderHook(useDoubleTapGuard, { wrapper: FocusedScreen });
}

test("captures a touch just after the screen gains focus", async () => {
  const { result } = await renderGuard();

  expect(result.current()).toBe(true);
});

test("lets a touch through after the timeout", async () => {
  const { result } = await renderGuard();

  jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS);

  expect(result.current()).toBe(false);
});
