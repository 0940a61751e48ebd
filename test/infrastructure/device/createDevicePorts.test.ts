import { setItemAsync } from "expo-secure-store";
import { createDevicePorts } from "../../../src/infrastructure/device/createDevicePorts";

const mockFile = { exists: true, canPreview: jest.fn(), preview: jest.fn() };

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("expo-crypto", () => ({}));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => mockFile) }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: () => Promise.reject(new Error("no activity")),
}));
jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly",
  setItemAsync: jest.fn(),
}));

const { secureStorage, keepAwake, fileViewer } = createDevicePorts();

beforeEach(() => jest.clearAllMocks());

test("stores secure values for this device only", async () => {
  await secureStorage.setItem("key", "value");

  expect(setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: "thisDeviceOnly",
  });
});

test("resolves when the screen cannot be kept awake", async () => {
  await expect(keepAwake.activate("scan")).resolves.toBeUndefined();
});

test("opens a file that an installed app can preview", async () => {
  mockFile.canPreview.mockResolvedValue(true);

  await fileViewer.openFile("content://tree/document");

  expect(mockFile.preview).toHaveBeenCalledTimes(1);
});

test("rejects with noViewer when no app can preview the file", async () => {
  mockFile.canPreview.mockResolvedValue(false);

  await expect(
    fileViewer.openFile("content://tree/document"),
  ).rejects.toMatchObject({ code: "noViewer" });
});
