import { waitFor } from "@testing-library/react-native";
import { Appearance } from "react-native";
import { saveSettings } from "../../src/application/settings/settings";
import { createTestPorts } from "../support/createTestPorts";
import { renderApp } from "../support/renderApp";

test.each([
  ["dark", "dark"],
  ["system", "auto"],
] as const)(
  "applies the appearance setting %s to system surfaces as %s",
  async (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
    const ports = await createTestPorts();
    await saveSettings(ports, { appearance });

    await renderApp(ports);

    await waitFor(() =>
      expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme),
    );
  },
);
