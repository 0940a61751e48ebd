import { screen, waitFor } from "@testing-library/react-native";
import type { TestPorts } from "./createTestPorts";
import { parseExportZip } from "./parseExports";
import { pressButton } from "./renderApp";

/** Opens Export from the Families screen. */
export async function openExport() {
  await pressButton("More actions");
  await pressButton(/^Export audit/);
  await screen.findByText("Formats");
}

/** Exports all three formats from the Export screen, and parses the shared zip. */
export async function exportAllFormats({
  exports: { sharedFiles },
}: TestPorts) {
  await pressButton("Export and share");
  await screen.findByText("Your audit is ready");
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  return parseExportZip(sharedFiles[0]!.bytes);
}
