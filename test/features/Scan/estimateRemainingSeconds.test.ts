import type { ScanProgress } from "../../../src/application/scan/scanProgress";
import { estimateRemainingSeconds } from "../../../src/features/Scan/estimateRemainingSeconds";

function createProgress(scannedFileCount: number): ScanProgress {
  return {
    phase: "hashing",
    totalFileCount: 100,
    totalBytes: 100_000,
    scannedFileCount,
    scannedBytes: scannedFileCount * 1000,
    currentFileName: "a.txt",
  };
}

test("extrapolates the speed so far", () => {
  expect(
    estimateRemainingSeconds(createProgress(0), createProgress(20), 2000),
  ).toBe(8);
});

test("does not count cached hashes as speed", () => {
  expect(
    estimateRemainingSeconds(createProgress(80), createProgress(90), 5000),
  ).toBe(5);
});

test("gives no estimate before a file is done", () => {
  expect(
    estimateRemainingSeconds(createProgress(0), createProgress(0), 5000),
  ).toBeNull();
});
