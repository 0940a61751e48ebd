import { screen } from "@testing-library/react-native";
import type { FakeDirectory } from "../fakes/directory/fakeDirectoryAccess";
import { pressButton, renderScannedApp } from "./renderApp";

/** Scanning these plans three moves. Each file's content is its path. */
export const VERSIONED_FILES = [
  "Finance/budget_v1.xlsx",
  "Finance/budget_v2.xlsx",
  "Leases/lease_v1.docx",
  "Leases/lease_v2.docx",
  "Leases/lease_v3.docx",
];

/** From Families to a plan that has moves. */
export async function openPlan() {
  await pressButton("Build plan");
  await screen.findByRole("button", { name: "Confirm move", disabled: false });
}

export async function renderPlan(files = VERSIONED_FILES) {
  const project = await renderScannedApp(files);
  await openPlan();
  return project;
}

/** Gives both confirmations. */
export async function confirmMove() {
  await pressButton("Confirm move");
  await pressButton(/^Move \d+ files?$/);
}

/** From the move result to History. */
async function openHistory() {
  await pressButton(/^View history, /);
  await screen.findByText("History");
}

/** Moves the older versions of `VERSIONED_FILES`, and opens History. */
export async function renderHistory() {
  const project = await renderPlan();
  await confirmMove();
  await openHistory();
  await screen.findByText("3 in Review");
  return project;
}

/** Holds a batch at `path` until it is stopped, by stalling one hash. */
export function stallBatchAt(directory: FakeDirectory, path: string) {
  directory.injectFault({
    operation: "hashFile",
    effect: "stall",
    path,
    callCount: 1,
  });
}
