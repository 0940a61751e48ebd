// Fails when code that can reach the user's directory could delete, copy or
// write a file. Usage: node checkFileOperations.mjs <projectDirectory>
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const SOURCE_DIRECTORIES = ["modules", "src", "dev/headless"];
const COMMENT_LINE = /^\s*(\/\/|\/\*|\*)/;

const RULES = [
  {
    description: "Kotlin must not delete, copy or write",
    files: /^modules\/.*\/src\/.*\.kt$/,
    forbidden: [
      /\b(delete|copy|write|append|truncate)\w*\s*[({]/,
      /\b(removeDocument|renameTo|transferTo|Files\.|Os\.)/,
      /OutputStream|Writer|RandomAccessFile|FileChannel|MODE_(READ_)?WRITE/i,
      /"(w|wt|wa|rw|rwt)"/,
    ],
  },
  {
    description: "Swift must not delete, copy, write or overwrite",
    files: /^modules\/.*\.swift$/,
    forbidden: [
      /\b(removeItem|trashItem|evictUbiquitousItem|copyItem|replaceItem|linkItem|createFile)/,
      /\b(unlink(at)?|rmdir|f?truncate|f?copyfile|clonefile|[fp]?write|rename(at)?|fopen)\s*\(/,
      /(?<!\.)\bremove\s*\(|\b(Darwin\.remove|FileHandle|OutputStream)\b/,
      /\b(O_WRONLY|O_RDWR|O_CREAT|O_TRUNC|RENAME_SWAP|forDeleting|forReplacing)\b/,
      /\brename(at)?x_np\((?!.*RENAME_EXCL)/,
    ],
  },
  {
    description:
      "only the export and device adapters may import a file library",
    files: /^(modules|src)\/(?!infrastructure\/(export|device)\/).*\.tsx?$/,
    forbidden: [
      /["'](expo-file-system|react-native-(blob-util|zip-archive)|(node:)?fs)["'/]/,
    ],
  },
  {
    description: "the file viewer must not delete, copy, move or write",
    files: /^src\/infrastructure\/device\//,
    forbidden: [/\.(delete|copy|move|rename|write|create|open)(Sync|Async)?\(/],
  },
  {
    description:
      "the export adapters write, so they must not open a user directory",
    files: /^src\/(application|infrastructure)\/export\//,
    forbidden: [
      /\b(directoryAccess|DirectoryHandle|withProjectDirectory|pickDirectory)/,
    ],
  },
  {
    description:
      "directory access must not offer or call delete, copy or write",
    files:
      /^(src\/application\/(ports\/directoryAccess|scan|moves|access|history|plan)|src\/infrastructure\/directoryAccess|modules\/.*\.ts$)/,
    forbidden: [
      /\b(delete|remove|copy|write|overwrite)(File|Directory|Path)\b/,
    ],
  },
  {
    description: "the Node adapter must not delete, copy or write",
    files: /^dev\/headless\/node(DirectoryAccess|FileOperations)\.ts$/,
    forbidden: [
      /\b(rm|rmdir|unlink|cp|copyFile|f?truncate|write\w*|appendFile|createWriteStream)(Sync)?\b/,
      /\b(O_WRONLY|O_RDWR|O_CREAT|O_TRUNC)\b/,
    ],
  },
];

function listSourcePaths(projectDirectory) {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(projectDirectory, directory), {
      recursive: true,
      withFileTypes: true,
    })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name))
      .map((filePath) => path.relative(projectDirectory, filePath))
      .map((filePath) => filePath.replaceAll(path.sep, "/")),
  );
}

function findViolations(projectDirectory, sourcePaths, rule) {
  const matchingPaths = sourcePaths.filter((name) => rule.files.test(name));
  // Otherwise a renamed directory would silently disable the rule.
  if (matchingPaths.length === 0) return [`no file matches ${rule.files}`];

  return matchingPaths.flatMap((sourcePath) =>
    readFileSync(path.join(projectDirectory, sourcePath), "utf8")
      .split("\n")
      .flatMap((line, index) => {
        const isViolation =
          !COMMENT_LINE.test(line) &&
          rule.forbidden.some((pattern) => pattern.test(line));
        return isViolation
          ? `${sourcePath}:${index + 1}: ${rule.description}: ${line.trim()}`
          : [];
      }),
  );
}

const projectDirectory = process.argv[2];
const sourcePaths = listSourcePaths(projectDirectory);
const violations = RULES.flatMap((rule) =>
  findViolations(projectDirectory, sourcePaths, rule),
);
for (const violation of violations) console.error(violation);
if (violations.length > 0) process.exit(1);
console.log("No code deletes, copies or writes in the user's directory.");
