import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { getRelativePathInside, resolveRealPath } from "./realPaths";

const USAGE =
  "usage: npm run --silent headless -- <scan|apply|restore|export> <directory> --database <file> [--output-directory <directory>]";

/** Every path is absolute and free of symlinks. */
export type CommandLine = { directoryPath: string; databasePath: string } & (
  | { command: "scan" | "apply" | "restore" }
  | { command: "export"; outputDirectory: string }
);

function createUsageError(message: string): Error {
  return new Error(`${message}\n${USAGE}`);
}

export function parseCommandLine(
  commandArguments: string[],
  workingDirectory: string,
): CommandLine {
  const { positionals, values } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      database: { type: "string" },
      "output-directory": { type: "string" },
    },
  });
  function requirePath(name: string, value: string | undefined): string {
    if (!value) throw createUsageError(`${name} is required`);
    return resolveRealPath(resolve(workingDirectory, value));
  }

  const [command, directory, extraArgument] = positionals;
  if (extraArgument !== undefined) {
    throw createUsageError(`unexpected argument "${extraArgument}"`);
  }
  const paths = {
    directoryPath: requirePath("<directory>", directory),
    databasePath: requirePath("--database", values.database),
  };
  if (command === "scan" || command === "apply" || command === "restore") {
    return { command, ...paths };
  }
  if (command !== "export") {
    throw createUsageError(`unknown command "${command}"`);
  }

  const outputDirectory = requirePath(
    "--output-directory",
    values["output-directory"],
  );
  if (getRelativePathInside(paths.directoryPath, outputDirectory) !== null) {
    throw new Error(
      `--output-directory must be outside ${paths.directoryPath}, received ${outputDirectory}`,
    );
  }
  return { command, ...paths, outputDirectory };
}
