import { screen } from "@testing-library/react-native";
import { pressButton, renderScannedApp } from "../support/renderApp";

test("setting another keep shows the badge and writes a Correction", async () => {
  const { ports, projectId } = await renderScannedApp([
    "contract_v1.docx",
    "contract_v2.docx",
  ]);
  await pressButton(/^contract, /);

  await pressButton("Set as keep: contract_v1.docx");
  await screen.findByText("Keeping this file instead");
  await pressButton("Done");

  expect(
    await screen.findByRole("button", {
      name: /Keep contract_v1.docx, .*Changed by you/,
    }),
  ).toBeOnTheScreen();
  expect(
    await ports.database.corrections.listByProject(projectId),
  ).toMatchObject([{ kind: "setKeep" }]);
});
