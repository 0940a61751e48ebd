import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { en } from "../../../src/common/translations/en";
import { pressButton, renderScannedApp } from "../../support/renderApp";

const FILES = [
  "budget_v1.xlsx",
  "budget_v2.xlsx",
  "old/lease draft.docx",
  "lease v2 signed.docx",
  "memo.docx",
];

async function openLeaseFamily() {
  const app = await renderScannedApp(FILES);
  await pressButton(/^lease, /);
  await screen.findByRole("heading", { name: "lease" });
  return app;
}

function findCard(name: RegExp) {
  return screen.findByRole("button", { name });
}

test("shows a chip for every point of a score", async () => {
  await openLeaseFamily();

  expect(
    await findCard(
      /70 score, Keep, contains ‘signed’ \+40, highest version v2 \+20, newest \+10$/,
    ),
  ).toBeOnTheScreen();
});

test("names each member's folder", async () => {
  await openLeaseFamily();

  expect(await findCard(/^lease draft.docx, .*, old, /)).toBeOnTheScreen();
  expect(await findCard(/^lease v2 .*, Documents, /)).toBeOnTheScreen();
});

test("explains why a series is kept whole", async () => {
  await renderScannedApp(["invoice_1001.pdf", "invoice_1002.pdf"]);

  await pressButton(/^invoice, /);

  expect(await findCard(/Also keep, different number/)).toBeOnTheScreen();
  expect(
    screen.getByText("These look like separate documents"),
  ).toBeOnTheScreen();
});

test("closes an edit's snackbar when the screen changes", async () => {
  await openLeaseFamily();
  await pressButton("Also keep: lease draft.docx");
  await screen.findByText("This file stays too");

  await pressButton("Back");

  expect(screen.queryByText("This file stays too")).not.toBeOnTheScreen();
});

test("keeps the list's order after an edit reorders the list", async () => {
  await openLeaseFamily();
  await pressButton("Previous family");
  await pressButton("Also keep: budget_v1.xlsx");
  await screen.findByText("This file stays too");

  await fireEvent.press(screen.getByText("Next family"));

  expect(
    await screen.findByRole("heading", { name: "lease" }),
  ).toBeOnTheScreen();
  expect(screen.getByText("Family 2 of 2")).toBeOnTheScreen();
});

test("undoes an edit from the snackbar", async () => {
  await openLeaseFamily();
  await pressButton("Keep lease draft.docx");
  await findCard(/^lease draft.docx, .*, Keep,/);

  await pressButton("Undo");

  expect(await findCard(/^lease draft.docx, .*, To Review,/)).toBeOnTheScreen();
});

test("resets to the suggestion", async () => {
  await openLeaseFamily();
  await pressButton("Keep all");
  await screen.findByText("All files stay");

  await pressButton("Reset to suggestion");

  expect(await findCard(/^lease draft.docx, .*, To Review,/)).toBeOnTheScreen();
});

test("splits a file into a new family", async () => {
  await openLeaseFamily();

  await pressButton("More actions: lease draft.docx");
  await pressButton(/^Split into a new family/);

  expect(await screen.findByText("Single file")).toBeOnTheScreen();
});

test("moves a file to a family that the picker's search finds", async () => {
  const { ports, projectId } = await openLeaseFamily();
  await pressButton("More actions: lease draft.docx");
  await pressButton(/^Move to another family/);

  await fireEvent.changeText(screen.getByLabelText("Search file names"), "mem");
  await pressButton(/^memo, /);
  await screen.findByText("Moved to the other family");

  expect(await ports.database.families.listByProject(projectId)).toContainEqual(
    expect.objectContaining({ label: "memo", memberCount: 2 }),
  );
});

test("opens a file in the system viewer", async () => {
  const { ports } = await openLeaseFamily();
  const openFile = jest.spyOn(ports.fileViewer, "openFile");

  await pressButton("Open: lease draft.docx");

  await waitFor(() =>
    expect(openFile).toHaveBeenCalledWith(expect.stringMatching(/draft.docx$/)),
  );
});

test("reports an edit that was refused, and changes nothing", async () => {
  const { ports } = await openLeaseFamily();
  await ports.batchMutex.acquire();

  await pressButton("Keep all");

  expect(await screen.findByText(en.errors.batchInProgress)).toBeOnTheScreen();
  expect(await findCard(/^lease draft.docx, .*, To Review,/)).toBeOnTheScreen();
});
