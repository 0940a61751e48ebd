import { screen } from "@testing-library/react-native";
import { confirmMove, renderPlan } from "../support/planSteps";

test("a file edited after the scan is marked as changed and stays", async () => {
  const { directory } = await renderPlan();
  directory.writeFile("Leases/lease_v1.docx", "edited");

  await confirmMove();

  expect(await screen.findByText("Changed since scan")).toBeOnTheScreen();
  expect(screen.getByText("lease_v1.docx")).toBeOnTheScreen();
  expect(directory.readFile("Leases/lease_v1.docx")).toBe("edited");
  expect(directory.listFilePaths()).not.toContain(
    "Review/Leases/lease_v1.docx",
  );
});
