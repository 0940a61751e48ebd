import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  renderHistory,
  stallBatchAt,
  VERSIONED_FILES,
} from "../../support/planSteps";
import { pressButton, renderScannedApp } from "../../support/renderApp";

const ORIGINAL_PATH = "Leases/lease_v1.docx";
const REVIEW_PATH = `Review/${ORIGINAL_PATH}`;

async function restoreBatch() {
  await pressButton(/^Restore all: /);
  await pressButton("Restore 3 files");
}

/** Leaves the restore running at its second file. */
async function renderRunningRestore() {
  const project = await renderHistory();
  stallBatchAt(project.directory, REVIEW_PATH);
  await restoreBatch();
  await screen.findByRole("button", { name: "Stop" });
  return project;
}

async function renderBlockedRestore() {
  const project = await renderHistory();
  project.directory.writeFile(ORIGINAL_PATH, "a new file");
  await restoreBatch();
  await screen.findByText("2 files restored · 1 file could not be restored");
  return project;
}

async function searchHistory(query: string) {
  await pressButton("Search");
  await fireEvent.changeText(screen.getByRole("searchbox"), query);
}

test("says what will appear before any move", async () => {
  await renderScannedApp(VERSIONED_FILES);

  await pressButton("More actions");
  await pressButton(/^History/);

  expect(await screen.findByText("No moves yet")).toBeOnTheScreen();
});

test("restores one file", async () => {
  const { directory } = await renderHistory();

  await pressButton("Restore: lease_v1.docx");

  await screen.findByText("1 file restored");
  expect(await screen.findByText("Restored to Leases")).toBeOnTheScreen();
  expect(directory.listFilePaths()).toContain(ORIGINAL_PATH);
});

test("restores a whole batch", async () => {
  const { directory } = await renderHistory();

  await restoreBatch();

  await screen.findByText("3 files restored");
  expect(directory.listFilePaths()).toEqual(VERSIONED_FILES);
});

test("collapsing a batch hides its files", async () => {
  await renderHistory();

  await pressButton(/^Today, /);

  expect(screen.queryByText("lease_v1.docx")).toBeNull();
});

test("search lists only the matching files", async () => {
  await renderHistory();

  await searchHistory("budget");

  expect(await screen.findByText("budget_v1.xlsx")).toBeOnTheScreen();
  expect(screen.queryByText("lease_v1.docx")).toBeNull();
});

test("search says when nothing matches", async () => {
  await renderHistory();

  await searchHistory("mortgage");

  expect(screen.getByText("No matching file")).toBeOnTheScreen();
});

test("a file's details give both paths", async () => {
  await renderHistory();

  await pressButton(/^lease_v1.docx, /);

  expect(
    screen.getByText("Documents › Leases › lease_v1.docx"),
  ).toBeOnTheScreen();
  expect(
    screen.getByText("Documents › Review › Leases › lease_v1.docx"),
  ).toBeOnTheScreen();
});

test("Open shows the file from Review", async () => {
  const { ports } = await renderHistory();
  await pressButton(/^lease_v1.docx, /);

  await pressButton("Open");

  await waitFor(() =>
    expect(ports.openedFileUris).toEqual([
      expect.stringContaining(REVIEW_PATH),
    ]),
  );
});

test("a blocked restore names the path and the remedy", async () => {
  await renderBlockedRestore();

  expect(
    await screen.findByText(
      /^Another file is at Leases\/lease_v1.docx. Rename or move/,
    ),
  ).toBeOnTheScreen();
});

test("Retry restores a file once its path is free", async () => {
  const { directory } = await renderBlockedRestore();
  directory.removePath(ORIGINAL_PATH);

  await pressButton("Retry: lease_v1.docx");

  await screen.findByText("1 file restored");
  expect(directory.listFilePaths()).toEqual(VERSIONED_FILES);
});

test("the summary's Show lists only the files that stayed", async () => {
  await renderBlockedRestore();

  await pressButton("Show");

  expect(await screen.findByText("lease_v1.docx")).toBeOnTheScreen();
  expect(screen.queryByText("budget_v1.xlsx")).toBeNull();
});

test("marks a file that has left Review as missing", async () => {
  const { directory } = await renderHistory();
  directory.removePath(REVIEW_PATH);

  await pressButton("Restore: lease_v1.docx");

  await screen.findByText("1 file could not be restored");
  expect(await screen.findByText("Missing from Review")).toBeOnTheScreen();
});

test("Stop leaves the remaining files in Review", async () => {
  const { directory } = await renderRunningRestore();

  await pressButton("Stop");

  await screen.findByText(/^Stopped/);
  expect(directory.listFilePaths()).toContain(REVIEW_PATH);
});

test("Back cannot leave a running restore", async () => {
  await renderRunningRestore();

  await pressButton("Back");

  expect(screen.getByText(/Tap Stop before you leave/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
});

test("continues once lost access is granted again", async () => {
  const { directory } = await renderHistory();
  directory.injectFault({
    operation: "moveFile",
    effect: "revokeAccess",
    path: REVIEW_PATH,
    callCount: 1,
  });
  await restoreBatch();

  await pressButton("Choose folder");

  expect(await screen.findByText("3 files restored")).toBeOnTheScreen();
  expect(directory.listFilePaths()).toEqual(VERSIONED_FILES);
});
