import mapValues from "lodash/mapValues";
import { NATIVE_ERROR_CODES } from "../../modules/directory-access/types";
import {
  readKotlinInterface,
  readSwiftInterface,
  readTypeScriptInterface,
} from "./nativeInterface";

const expected = readTypeScriptInterface();

test("reads the TypeScript declarations", () => {
  expect(expected).toMatchObject({
    moduleName: "DirectoryAccess",
    functions: {
      cancelHash: "sync (string)",
      hashFile: "async (string, string, string)",
    },
    records: { DigestRecord: ["sha256: string", "sizeBytes: number"] },
    errorCodes: NATIVE_ERROR_CODES,
  });
});

describe.each([
  ["Kotlin", readKotlinInterface()],
  ["Swift", readSwiftInterface()],
])("the %s module", (_, actual) => {
  test("has the name that the binding requires", () => {
    expect(actual.moduleName).toBe(expected.moduleName);
  });

  test("has exactly the binding's functions and parameter types", () => {
    expect(actual.functions).toEqual(expected.functions);
  });

  test("takes the parameters in the binding's order", () => {
    const expectedNames = mapValues(expected.parameterNames, (names) =>
      names.map((name) => expect.stringMatching(`^(${name}|_)$`)),
    );

    expect(actual.parameterNames).toEqual(expectedNames);
  });

  test("has exactly the binding's records and field types", () => {
    expect(actual.records).toEqual(expected.records);
  });

  test("has exactly the binding's error codes", () => {
    expect(actual.errorCodes).toEqual(expected.errorCodes);
  });

  test("reports only the binding's entry kinds", () => {
    expect(actual.entryKinds).toContain("file");
    expect(expected.entryKinds).toEqual(
      expect.arrayContaining(actual.entryKinds),
    );
  });
});
