import { screen } from "@testing-library/react-native";
import { createTestPorts } from "../support/createTestPorts";
import { renderApp } from "../support/renderApp";

test("a fresh install opens on the empty Projects list", async () => {
  await renderApp(await createTestPorts());

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Choose a folder" })).toBeEnabled();
});
