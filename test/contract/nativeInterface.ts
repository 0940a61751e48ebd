// Reads the interface of modules/directory-access from each language's source.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const MODULE_PATH = join(__dirname, "../../modules/directory-access");

/** Types are spelled as in TypeScript. */
interface NativeInterface {
  moduleName: string | undefined;
  /** Such as `{ hashFile: "async (string, string, string)" }`. */
  functions: Record<string, string>;
  /** Parameter names by function. An unused native parameter is "_". */
  parameterNames: Record<string, string[]>;
  /** Such as `{ DigestRecord: ["sha256: string", "sizeBytes: number"] }`. */
  records: Record<string, string[]>;
  errorCodes: string[];
  entryKinds: string[];
}

function readSources(directoryPath: string, extension: string): string {
  const absolutePath = join(MODULE_PATH, directoryPath);
  return readdirSync(absolutePath)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(join(absolutePath, name), "utf8"))
    .join("\n")
    .replace(/^\s*(\/\/|\/\*|\*).*$/gm, "");
}

/** The capture groups of every match. */
function findAll(source: string, pattern: RegExp): string[][] {
  return [...source.matchAll(pattern)].map((match) => match.slice(1));
}

function findBlock(source: string, pattern: RegExp): string {
  return source.match(pattern)?.[0] ?? "";
}

function findStrings(source: string): string[] {
  return findAll(source, /"(\w+)"/g).flat();
}

function toTypeScriptType(type: string): string {
  return type
    .replace(/^List<(\w+)>|^\[(\w+)\]/, "$1$2[]")
    .replace(/^String/, "string")
    .replace(/^Double/, "number")
    .replace(/^Bool(ean)?/, "boolean")
    .replace(/\?$/, " | null");
}

/** Each declaration is `[name, isAsync, parameter list]`. */
function parseFunctions(declarations: [string, boolean, string][]) {
  const functions: NativeInterface["functions"] = {};
  const parameterNames: NativeInterface["parameterNames"] = {};
  for (const [name, isAsync, parameterList] of declarations) {
    const parameters = findAll(parameterList, /(\w+): (?!Promise)(\w+)/g);
    const types = parameters.map(([, type = ""]) => toTypeScriptType(type));
    functions[name] = `${isAsync ? "async" : "sync"} (${types.join(", ")})`;
    parameterNames[name] = parameters.map(([label = ""]) => label);
  }
  return { functions, parameterNames };
}

function parseNativeFunctions(source: string, pattern: RegExp) {
  return parseFunctions(
    findAll(source, pattern).map(([prefix, name = "", parameters = ""]) => [
      name,
      prefix === "Async",
      parameters,
    ]),
  );
}

function parseRecords(source: string, record: RegExp, field: RegExp) {
  return Object.fromEntries(
    findAll(source, record).map(([name, body = ""]) => [
      name,
      findAll(body, field).map(
        ([key, type = ""]) => `${key}: ${toTypeScriptType(type)}`,
      ),
    ]),
  );
}

export function readTypeScriptInterface(): NativeInterface {
  const source = readSources(".", ".ts");
  const kindUnion = /(?<=kind:)[^;]+/;
  return {
    moduleName: source.match(/requireNativeModule<\w+>\("(\w+)"\)/)?.[1],
    ...parseFunctions(
      findAll(source, /^ {2}(\w+)\(([^)]*)\): (Promise)?/gm).map(
        ([name = "", parameters = "", promise]) => [
          name,
          promise !== undefined,
          parameters,
        ],
      ),
    ),
    records: parseRecords(
      source.replace(kindUnion, " string"),
      /interface (\w+Record) \{([^}]*)\}/g,
      /(\w+): ([^;]+);/g,
    ),
    errorCodes: findStrings(findBlock(source, /NATIVE_ERROR_CODES = [^;]+/)),
    entryKinds: findStrings(findBlock(source, kindUnion)),
  };
}

export function readKotlinInterface(): NativeInterface {
  const source = readSources(
    "android/src/main/java/expo/modules/directoryaccess",
    ".kt",
  );
  return {
    moduleName: source.match(/\bName\("(\w+)"\)/)?.[1],
    ...parseNativeFunctions(
      source,
      // A lambda without an arrow compiles only with an explicit return type.
      /(Async)?Function(?=<|.*\{[\w\s:,]*->)(?:<\w+>)?\("(\w+)"\)(?: Coroutine)? \{([\w\s:,]*(?=->))?/g,
    ),
    records: parseRecords(
      source,
      /data class (\w+)\(([^)]*)\) :\s+Record/g,
      /@Field val (\w+): ([\w<>?]+)/g,
    ),
    errorCodes: findStrings(findBlock(source, /enum class ErrorCode[^}]+/)),
    entryKinds: findStrings(findBlock(source, /fun getEntryKind[^}]+/)),
  };
}

export function readSwiftInterface(): NativeInterface {
  const source = readSources("ios", ".swift");
  const errorCodeEnum = findBlock(source, /enum StorageErrorCode[^}]+/);
  return {
    moduleName: source.match(/\bName\("(\w+)"\)/)?.[1],
    ...parseNativeFunctions(
      source,
      /(Async)?Function\("(\w+)"\) \{ \(([^)]*)\)/g,
    ),
    records: parseRecords(
      source,
      /struct (\w+): Record \{([^}]*)\}/g,
      /@Field var (\w+): (\S+)/g,
    ),
    errorCodes: findAll(errorCodeEnum, /case (\w+)/g).flat(),
    entryKinds: [
      ...findStrings(findBlock(source, /func getEntryKind[\s\S]+?\n {2}\}/)),
      ...findAll(source, /kind: "(\w+)"/g).flat(),
    ],
  };
}
