import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { zip } from "react-native-zip-archive";
import { createExportPorts } from "../../../src/infrastructure/export/createExportPorts";

// expo-file-system runs over the in-memory native module that it ships for Jest.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-zip-archive", () => ({ zip: jest.fn() }));

const ports = createExportPorts(async () => "file:///Application%20Support/");
const { storage } = ports;

afterEach(async () => {
  await storage.removeDirectory("id");
  jest.clearAllMocks();
});

test("appends to a file in a directory that did not exist", async () => {
  await storage.appendToFile("id/a.csv", "one,");
  await storage.appendToFile("id/a.csv", "two");

  expect(await new File(await storage.getFileUri("id/a.csv")).text()).toBe(
    "one,two",
  );
});

test("closes the file and rejects when a write fails", async () => {
  const handle = {
    writeBytes: jest.fn().mockRejectedValue(new Error("No space left")),
    close: jest.fn(),
  };
  jest.spyOn(File.prototype, "open").mockReturnValueOnce(handle as never);

  await expect(storage.appendToFile("id/a.csv", "one")).rejects.toThrow(
    "No space left",
  );

  expect(handle.close).toHaveBeenCalledTimes(1);
});

test("removes a directory with its files", async () => {
  await storage.appendToFile("id/a.csv", "one");

  await storage.removeDirectory("id");

  expect(await storage.listDirectoryNames()).toEqual([]);
});

test("hands decoded paths to the zip library", async () => {
  await storage.zipDirectory("id/entries", "id/Audit - Verträge.zip");

  expect(zip).toHaveBeenCalledWith(
    "/Application Support/exports/id/entries",
    "/Application Support/exports/id/Audit - Verträge.zip",
  );
});

test("shares a copy from the cache directory", async () => {
  await storage.appendToFile("id/a.csv", "one");

  await ports.shareFile("id/a.csv", "text/csv");

  expect(shareAsync).toHaveBeenCalledWith(
    new File(Paths.cache, "shared-export", "a.csv").uri,
    {
      mimeType: "text/csv",
    },
  );
});

test("previews a copy of the picked PDF", async () => {
  await storage.appendToFile("id/picked.pdf", "%PDF");
  const result = new File(await storage.getFileUri("id/picked.pdf"));
  jest
    .spyOn(File, "pickFileAsync")
    .mockResolvedValue({ result, canceled: false } as never);

  const uri = await ports.pickPdf();

  expect(uri).toBe(new File(Paths.cache, "saved-audit", "audit.pdf").uri);
});

test.each(["shared-export", "saved-audit"])(
  "removes the cached copy in %s",
  async (directoryName) => {
    const cachedFile = new File(Paths.cache, directoryName, "copy.pdf");
    cachedFile.create({ intermediates: true });

    await ports.removeCachedCopies();

    expect(cachedFile.exists).toBe(false);
  },
);
