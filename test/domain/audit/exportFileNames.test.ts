import fc from "fast-check";
import {
  getDistinctStem,
  getFileStem,
} from "../../../src/domain/audit/exportFileNames";
import { getCollisionKey } from "../../../src/domain/paths";

const CREATED_AT = new Date(2027, 0, 11, 23, 59).getTime();

const projectName = fc.string({
  unit: fc.oneof(
    fc.constantFrom(
      "/",
      "\\",
      ".",
      "..",
      ":",
      "\0",
      "\u202E",
      " ",
      "a",
      "A",
      "😀",
    ),
    fc.string({ unit: "binary", maxLength: 30 }),
  ),
});

test("names a file by project and local date", () => {
  expect(getFileStem("Audit", "Client contracts", CREATED_AT)).toBe(
    "Audit - Client contracts - 2027-01-11",
  );
});

test("leaves out a project name that has no usable character", () => {
  expect(getFileStem("Audit", "../..", CREATED_AT)).toBe("Audit - 2027-01-11");
});

test("numbers a stem that differs from a used one only in case", () => {
  expect(getDistinctStem("Taxes", ["taxes", "TAXES (2)"])).toBe("Taxes (3)");
});

test("any project name gives one safe path segment", () => {
  fc.assert(
    fc.property(projectName, (name) => {
      const stem = getFileStem("Audit", name, CREATED_AT);

      expect(stem).not.toMatch(/[\\/:*?"<>|\p{C}]|\.\./u);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test("any project name leaves room within the 255-byte name limit", () => {
  fc.assert(
    fc.property(projectName, (name) => {
      const stem = getFileStem("Auditoría", name.repeat(20), CREATED_AT);

      expect(Buffer.byteLength(`${stem} (999).json`)).toBeLessThanOrEqual(255);
    }),
    { seed: 5 },
  );
});

test("any list of project names gives stems that do not collide", () => {
  const names = fc.array(
    fc.constantFrom("a", "A", "a/", "a (2)", "é", "e\u0301", ""),
  );

  fc.assert(
    fc.property(names, (projectNames) => {
      const stems: string[] = [];
      for (const name of projectNames) {
        stems.push(
          getDistinctStem(getFileStem("Audit", name, CREATED_AT), stems),
        );
      }

      expect(new Set(stems.map(getCollisionKey)).size).toBe(stems.length);
    }),
    { seed: 5 },
  );
});
