import "@shopify/flash-list/jestSetup";
import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 15_000 });

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
}));

// These tests run the whole app on real timers and wait for what it shows, so
// it also updates between two queries. Events are still fired inside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// Reanimated stops an unmounted animation one frame later, which must happen
// before Jest tears the environment down.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 20)));
