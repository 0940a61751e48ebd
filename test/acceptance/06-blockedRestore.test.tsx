import { screen } from "@testing-library/react-native";
import { renderHistory } from "../support/planSteps";
import { pressButton } from "../support/renderApp";

test("a restore onto an occupied path is refused and both files remain", async () => {
  const { directory } = await renderHistory();
  directory.writeFile("Leases/lease_v1.docx", "a new file");

  await pressButton("Restore: lease_v1.docx");

  await screen.findByText("1 file could not be restored");
  expect(
    await screen.findByText("Cannot restore – path unavailable"),
  ).toBeOnTheScreen();
  expect(directory.readFile("Leases/lease_v1.docx")).toBe("a new file");
  expect(directory.readFile("Review/Leases/lease_v1.docx")).toBe(
    "Leases/lease_v1.docx",
  );
});
