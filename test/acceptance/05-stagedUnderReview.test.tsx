import { screen } from "@testing-library/react-native";
import { confirmMove, renderPlan, VERSIONED_FILES } from "../support/planSteps";

test("a confirmed plan stages files under Review and deletes none", async () => {
  const { directory } = await renderPlan();

  await confirmMove();

  expect(await screen.findByText("3 files moved")).toBeOnTheScreen();
  const paths = directory.listFilePaths();
  expect(paths).toEqual([
    "Finance/budget_v2.xlsx",
    "Leases/lease_v3.docx",
    "Review/Finance/budget_v1.xlsx",
    "Review/Leases/lease_v1.docx",
    "Review/Leases/lease_v2.docx",
  ]);
  const contents = paths.map((path) => directory.readFile(path));
  expect(contents.sort()).toEqual(VERSIONED_FILES);
});
