import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { saveEntitlement } from "../../../src/application/entitlement/saveEntitlement";
import { openPlan, renderPlan, VERSIONED_FILES } from "../../support/planSteps";
import {
  pressButton,
  pressControl,
  renderScannedApp,
} from "../../support/renderApp";

const MOVED_ROW = "lease_v1.docx, moves to Review";
const KEPT_ROW = "lease_v3.docx, stays";

function queryRow(name: string) {
  return screen.queryByRole("button", { name });
}

async function leaveLeasesAlone() {
  await pressButton("Actions for folder Leases");
  await pressButton(/^Leave this folder alone/);
  await screen.findByText("This folder is left alone");
}

test("shows kept and moving files, the totals and the disclaimer", async () => {
  await renderPlan();

  expect(queryRow(KEPT_ROW)).toBeOnTheScreen();
  expect(queryRow(MOVED_ROW)).toBeOnTheScreen();
  expect(screen.getByText("files to move").parent).toHaveTextContent(/^3/);
  expect(screen.getByText("to Review").parent).toHaveTextContent(/^62\sB/);
  expect(
    screen.getByText("Suggestions are a guide, not a guarantee."),
  ).toBeOnTheScreen();
});

test("Only moves hides the kept files", async () => {
  await renderPlan();

  await pressControl("checkbox", "Only moves");

  expect(
    await screen.findByRole("button", { name: MOVED_ROW }),
  ).toBeOnTheScreen();
  expect(queryRow(KEPT_ROW)).toBeNull();
});

test("collapsing a directory hides its files", async () => {
  await renderPlan();

  await pressButton("Folder Leases, 2 to move");

  expect(queryRow("Folder Leases, 2 to move")).toBeCollapsed();
  expect(queryRow(MOVED_ROW)).toBeNull();
});

test("an accessibility action moves the divider", async () => {
  await renderPlan();
  const divider = screen.getByRole("slider");

  await fireEvent(divider, "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(divider).toHaveAccessibilityValue({ now: 70 });
});

test("shows the suffix that a file in Review forces", async () => {
  await renderPlan([...VERSIONED_FILES, "Review/Leases/lease_v1.docx"]);

  expect(
    screen.getByLabelText("lease_v1.docx, already in Review"),
  ).toBeOnTheScreen();
  expect(queryRow(`${MOVED_ROW} as lease_v1 (2).docx`)).toBeOnTheScreen();
});

test("leaving a directory alone takes its files out of the plan", async () => {
  await renderPlan();

  await leaveLeasesAlone();

  expect(
    await screen.findByLabelText("Folder Leases, Left alone"),
  ).toBeOnTheScreen();
  expect(queryRow("lease_v1.docx, stays")).toBeOnTheScreen();
});

test("Undo returns a directory's files to the plan", async () => {
  await renderPlan();
  await leaveLeasesAlone();

  await pressButton("Undo");

  await screen.findByText("Change undone");
  expect(
    await screen.findByRole("button", { name: MOVED_ROW }),
  ).toBeOnTheScreen();
});

describe("after an edit in a file's family", () => {
  async function keepOlderBudget() {
    await pressButton("budget_v1.xlsx, moves to Review");
    await pressButton("Also keep: budget_v1.xlsx");
    await screen.findByText("This file stays too");
  }

  test("the covered plan is not rebuilt", async () => {
    const { directory } = await renderPlan();
    const listingCount = directory.callCounts.listDirectory;

    await keepOlderBudget();

    expect(directory.callCounts.listDirectory).toBe(listingCount);
  });

  test("the plan is rebuilt on return", async () => {
    await renderPlan();
    await keepOlderBudget();

    await pressButton("Back");

    expect(
      await screen.findByRole("button", { name: "budget_v1.xlsx, stays" }),
    ).toBeOnTheScreen();
  });
});

test("an empty plan links to the families that were kept whole", async () => {
  await renderScannedApp(["invoice_1001.pdf", "invoice_1002.pdf"]);
  await pressButton("Build plan");
  await screen.findByText(/^1 family was kept whole/);

  await pressButton(/, 2 files$/);

  expect(
    await screen.findByText("They are versions: keep only one"),
  ).toBeOnTheScreen();
});

test("the confirmation says that the move uses the free project", async () => {
  await renderPlan();

  await pressButton("Confirm move");

  expect(screen.getByText(/This uses your free project/)).toBeOnTheScreen();
});

test("the confirmation does not mention the free project with Pro", async () => {
  const { ports } = await renderScannedApp(VERSIONED_FILES);
  await saveEntitlement(ports, "transaction");
  await openPlan();

  await pressButton("Confirm move");

  expect(screen.getByText("Move 3 files to Review?")).toBeOnTheScreen();
  expect(screen.queryByText(/free project/)).toBeNull();
});

test("builds the plan once lost access is granted again", async () => {
  const { directory } = await renderScannedApp(VERSIONED_FILES);
  directory.revokeAccess();
  await pressButton("Build plan");

  await pressButton("Choose folder");

  await waitFor(() => expect(queryRow(MOVED_ROW)).toBeOnTheScreen());
});

test("explains that a file named Review is in the way", async () => {
  await renderScannedApp([...VERSIONED_FILES, "Review"]);

  await pressButton("Build plan");

  expect(
    await screen.findByText(/^A file named “Review” is in the way/),
  ).toBeOnTheScreen();
});
