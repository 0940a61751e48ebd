import { fireEvent, screen } from "@testing-library/react-native";
import {
  pressButton,
  pressControl,
  renderScannedApp,
} from "../../support/renderApp";

const FILES = [
  { path: "agenda_v1.docx", sizeBytes: 1000 },
  "agenda_v2.docx",
  "invoice_1001.pdf",
  "invoice_1002.pdf",
  { path: "résumé final.docx", sizeBytes: 9000, modifiedAt: 1 },
  { path: "résumé final copy.docx", sizeBytes: 8000, modifiedAt: 1 },
  "photo.jpg",
];

/** In screen order only until the list recycles a row. */
function getListedLabels(): string[] {
  return screen
    .queryAllByRole("button", { name: /, \d+ files?, Keep / })
    .map((row) => row.props.accessibilityLabel.split(",")[0]);
}

async function searchFor(query: string): Promise<void> {
  await pressButton("Search");
  await fireEvent.changeText(screen.getByLabelText("Search file names"), query);
}

test("lists the least certain family first, and those that move nothing last", async () => {
  await renderScannedApp(FILES);

  expect(getListedLabels()).toEqual(["résumé", "agenda", "invoice"]);
});

test("sorts by name, and opens a family at its position in that order", async () => {
  await renderScannedApp(FILES);

  await pressButton("Sort families");
  await pressControl("radio", /^Name/);
  await pressButton(/^agenda, /);

  expect(await screen.findByText("Family 1 of 3")).toBeOnTheScreen();
});

test("filters by low confidence", async () => {
  await renderScannedApp(FILES);

  await pressControl("radio", "Low confidence 1");

  expect(getListedLabels()).toEqual(["résumé"]);
});

test("shows single files on request", async () => {
  await renderScannedApp(FILES);

  await pressControl("checkbox", "Single files 1");

  expect(getListedLabels()).toContain("photo");
});

test("searches without regard to case or accents", async () => {
  await renderScannedApp(FILES);

  await searchFor("RESUME");

  expect(getListedLabels()).toEqual(["résumé"]);
});

test("offers the hidden single files that match a search", async () => {
  await renderScannedApp(FILES);
  await searchFor("photo");

  await pressButton("Show 1 single file");

  expect(getListedLabels()).toEqual(["photo"]);
});

test("says when a folder has nothing to clean up", async () => {
  await renderScannedApp(["photo.jpg", "recipe.pdf"]);

  expect(screen.getByText("Nothing to clean up")).toBeOnTheScreen();
});

test("leads from the not downloaded notice to the skipped files", async () => {
  await renderScannedApp([
    "photo.jpg",
    { path: "deed.pdf", kind: "notDownloaded" },
  ]);

  await pressButton("See which");

  expect(await screen.findByText("deed.pdf")).toBeOnTheScreen();
  expect(screen.getByText("Not downloaded · 1")).toBeOnTheScreen();
});

test("undoes the last edit from the menu", async () => {
  await renderScannedApp(FILES);
  await pressButton(/^invoice, /);
  await pressButton("They are versions: keep only one");
  await screen.findByText("Treated as versions");
  await pressButton("Done");

  await pressButton("More actions");
  await pressButton("Undo last change");

  expect(await screen.findByText("Edited 0")).toBeOnTheScreen();
});

test("flags an edited family that gained a file in a rescan", async () => {
  const { directory } = await renderScannedApp(FILES);
  await pressButton(/^agenda, /);
  await pressButton("Keep all");
  await screen.findByText("All files stay");
  await pressButton("Back");
  directory.writeFile("agenda_v3.docx", "v3");

  await pressButton("More actions");
  await pressButton(/^Scan again/);
  await pressButton("Take a look");

  expect(getListedLabels()).toEqual(["agenda"]);
});
