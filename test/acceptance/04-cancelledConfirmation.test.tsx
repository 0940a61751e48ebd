import { screen } from "@testing-library/react-native";
import { renderPlan, VERSIONED_FILES } from "../support/planSteps";
import { pressButton } from "../support/renderApp";

test("cancelling the second confirmation moves no file", async () => {
  const { directory } = await renderPlan();
  await pressButton("Confirm move");
  await screen.findByText("Move 3 files to Review?");

  await pressButton("Cancel");

  expect(screen.queryByText("Move 3 files to Review?")).toBeNull();
  expect(screen.getByRole("button", { name: "Confirm move" })).toBeEnabled();
  expect(directory.listFilePaths()).toEqual(VERSIONED_FILES);
});
