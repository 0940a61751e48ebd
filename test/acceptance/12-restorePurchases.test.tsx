import { screen } from "@testing-library/react-native";
import { createTestPorts } from "../support/createTestPorts";
import { pressButton, renderApp } from "../support/renderApp";

test("Restore purchases unlocks Pro after a reinstall", async () => {
  const ports = await createTestPorts();
  ports.billing.setOwned(true);
  // Offline at launch, or the launch sync would unlock Pro before the tap.
  ports.billing.setOutcome("offline");
  await renderApp(ports);
  await pressButton("Settings");
  expect(await screen.findByRole("switch")).not.toBeChecked();
  ports.billing.setOutcome("success");

  await pressButton(/^Restore purchases/);

  expect(await screen.findByText(/Sheaf Pro is unlocked/)).toBeOnTheScreen();
  expect(await screen.findByText(/Nothing learned yet/)).toBeOnTheScreen();
  expect(screen.getByRole("switch")).toBeChecked();
});
