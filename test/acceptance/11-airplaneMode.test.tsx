import { Socket } from "node:net";
import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { createTestPorts } from "../support/createTestPorts";
import { exportAllFormats, openExport } from "../support/exportSteps";
import { pressButton, renderApp } from "../support/renderApp";

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"];

/** Makes every network API throw, and returns the mock that records the calls. */
function disableNetwork() {
  const networkCall = jest.fn(() => {
    throw new Error("The network is disabled");
  });
  for (const name of NETWORK_GLOBALS) {
    Object.defineProperty(globalThis, name, { value: networkCall });
  }
  jest.spyOn(Socket.prototype, "connect").mockImplementation(networkCall);
  onlineManager.setOnline(false);
  return networkCall;
}

afterEach(() => jest.restoreAllMocks());

test("scan, plan and export succeed without one network call", async () => {
  const networkCall = disableNetwork();
  const ports = await createTestPorts();
  ports.billing.setOutcome("offline");
  ports.directoryAccess.addDirectory("Documents", [
    "合同 v1.docx",
    "合同 v2.docx",
  ]);
  await renderApp(ports);

  await pressButton("Choose a folder");
  await pressButton("Build plan");
  await screen.findByRole("button", { name: "Confirm move" });
  await pressButton("Back");
  await openExport();
  const { csvRows } = await exportAllFormats(ports);

  expect(csvRows).toMatchObject([{ role: "keep" }, { role: "staged" }]);
  expect(networkCall).not.toHaveBeenCalled();
});
