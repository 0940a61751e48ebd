import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler } from "react-native";
import { applyEdit } from "../../../src/application/edits/applyEdit";
import {
  confirmMove,
  renderPlan,
  stallBatchAt,
  VERSIONED_FILES,
} from "../../support/planSteps";
import { pressButton } from "../../support/renderApp";

const SECOND_MOVE_PATH = "Leases/lease_v1.docx";

/** Leaves the batch running, with one file moved and two to go. */
async function renderRunningMove() {
  const project = await renderPlan();
  stallBatchAt(project.directory, SECOND_MOVE_PATH);
  await confirmMove();
  await screen.findByText("lease_v1.docx");
  return project;
}

async function renderMoveWithoutAccess() {
  const { directory } = await renderPlan();
  directory.injectFault({
    operation: "hashFile",
    effect: "revokeAccess",
    path: SECOND_MOVE_PATH,
    callCount: 1,
  });
  await confirmMove();
}

afterEach(() => jest.restoreAllMocks());

test("says how much moved, and where to", async () => {
  await renderPlan();

  await confirmMove();

  expect(
    await screen.findByText("62 B moved to Documents › Review."),
  ).toBeOnTheScreen();
});

test("announces the result", async () => {
  await renderPlan();

  await confirmMove();

  await screen.findByText("3 files moved");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining("3 files moved"),
  );
});

test("a double tap starts one batch", async () => {
  const { ports, projectId } = await renderPlan();
  await pressButton("Confirm move");
  const button = screen.getByRole("button", { name: "Move 3 files" });

  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });

  await screen.findByText("3 files moved");
  expect(
    await ports.database.moveRecords.listByProject(projectId),
  ).toHaveLength(3);
});

test("closing the result returns to Families, not to the plan", async () => {
  await renderPlan();
  await confirmMove();
  await screen.findByText("3 files moved");

  await pressButton("Close");

  expect(screen.getByRole("button", { name: "Build plan" })).toBeOnTheScreen();
});

test("Done returns to Projects, where the project reads as moved", async () => {
  await renderPlan();
  await confirmMove();

  await pressButton("Done");

  expect(await screen.findByText("Moved")).toBeOnTheScreen();
});

test("gives the reason when no file could move", async () => {
  const { directory } = await renderPlan();
  directory.setTraits({ isReadOnly: true });

  await confirmMove();

  await screen.findByText("No files moved");
  expect(screen.getByText(/^This folder is read-only/)).toBeOnTheScreen();
  expect(await screen.findAllByText("The folder is read-only")).toHaveLength(3);
});

test("Scan again leads to a plan with the file that stayed", async () => {
  const { directory } = await renderPlan();
  directory.removePath("Finance/budget_v2.xlsx");
  await confirmMove();
  await screen.findByText("1 file was not moved");
  directory.writeFile("Finance/budget_v2.xlsx", "saved again");

  await pressButton(/^Scan again/);
  await pressButton("Build plan");

  expect(
    await screen.findByRole("button", {
      name: "budget_v1.xlsx, moves to Review",
    }),
  ).toBeOnTheScreen();
});

test("Stop leaves the remaining files where they are", async () => {
  const { directory } = await renderRunningMove();

  await pressButton("Stop");

  expect(
    await screen.findByText("1 moved to Review, 2 still to move."),
  ).toBeOnTheScreen();
  expect(directory.listFilePaths()).toContain(SECOND_MOVE_PATH);
});

test("Continue moves the remaining files", async () => {
  await renderRunningMove();
  await pressButton("Stop");

  await pressButton("Continue");

  expect(await screen.findByText("3 files moved")).toBeOnTheScreen();
});

test("the system's back button cannot leave a running batch", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderRunningMove();
  const pressBack = addListener.mock.calls[0]![1] as () => void;

  await act(async () => pressBack());

  expect(screen.getByText(/Tap Stop before you leave/)).toBeOnTheScreen();
  expect(screen.getByText("Moving to Review")).toBeOnTheScreen();
});

test("continues once lost access is granted again", async () => {
  await renderMoveWithoutAccess();

  await pressButton("Choose folder");

  expect(await screen.findByText("3 files moved")).toBeOnTheScreen();
});

test("offers Continue when the user declines to grant access again", async () => {
  await renderMoveWithoutAccess();

  await pressButton("Not now");

  expect(await screen.findByRole("button", { name: "Continue" })).toBeEnabled();
  expect(screen.getByText(/can no longer open this folder/)).toBeOnTheScreen();
});

test("an outdated plan moves nothing and leads to a new one", async () => {
  const { ports, projectId, directory } = await renderPlan();
  await applyEdit(ports, projectId, {
    kind: "keepDirectory",
    directoryPath: "Leases",
  });
  await confirmMove();

  await pressButton("Show the new plan");

  expect(
    await screen.findByLabelText("Folder Leases, Left alone"),
  ).toBeOnTheScreen();
  expect(directory.listFilePaths()).toEqual(VERSIONED_FILES);
});
