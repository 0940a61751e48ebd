import { screen } from "@testing-library/react-native";
import { createScannedProject } from "../support/createScannedProject";
import { openProject, pressButton, renderApp } from "../support/renderApp";

async function buyProInSettings() {
  await pressButton("Settings");
  await pressButton(/^Sheaf Pro, /);
  await pressButton("Buy for $9.99");
  await pressButton("Done");
  await pressButton("Back");
}

async function preferFinalFile(label: string) {
  await pressButton(new RegExp(`^${label}, `));
  await pressButton(`Keep ${label}_final.pdf`);
  await screen.findByText("Changed by you");
  await pressButton("Back");
}

test("preferring 'final' twice raises its score in a new project", async () => {
  const { ports, projectId } = await createScannedProject([
    "lease_final.pdf",
    "lease_signed.pdf",
    "offer_final.pdf",
    "offer_signed.pdf",
  ]);
  const getFinalScore = async (id: string) =>
    (await ports.database.files.listByProject(id)).find((file) =>
      file.markers.includes("final"),
    )!.score;
  const earlierScore = await getFinalScore(projectId);
  const newDirectory = ports.directoryAccess.addDirectory("Contracts", [
    "contract_final.pdf",
    "contract_signed.pdf",
  ]);
  ports.directoryAccess.setPicker(async () => newDirectory);
  await renderApp(ports);
  await buyProInSettings();
  await openProject();
  await preferFinalFile("lease");
  await preferFinalFile("offer");
  await pressButton("Back");

  await pressButton("New project");
  await pressButton(/^contract, /);

  expect(
    await screen.findByText(/you preferred ‘final’ before/),
  ).toHaveTextContent(/\+4/);
  const [newProject] = await ports.database.projects.listSummaries();
  expect(await getFinalScore(newProject!.id)).toBe(earlierScore + 4);
});
