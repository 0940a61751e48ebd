import { screen } from "@testing-library/react-native";
import { pressButton, renderScannedApp } from "../support/renderApp";

test("the docx files form one family that keeps v2 with high confidence", async () => {
  await renderScannedApp([
    "contract_v1.docx",
    "contract_v2.docx",
    "contract_signed.pdf",
  ]);

  await pressButton(
    "contract, 2 files, Keep contract_v2.docx, High confidence",
  );

  expect(
    await screen.findByRole("button", { name: /^contract_v2.docx, .*, Keep,/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText("contract_v1.docx")).toBeOnTheScreen();
  expect(screen.queryByText("contract_signed.pdf")).toBeNull();
});
