import { SheafError } from "../../src/domain/errors";
import { parseCommandLine } from "./parseCommandLine";
import { runCommand } from "./runCommand";

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const code = error instanceof SheafError ? ` [${error.code}]` : "";
  const cause = error.cause ? `: ${describeError(error.cause)}` : "";
  return `${error.message}${code}${cause}`;
}

/** npm runs a script in the package root, and passes the caller's directory. */
function getWorkingDirectory(): string {
  const { INIT_CWD, npm_lifecycle_event } = process.env;
  return npm_lifecycle_event === "headless" && INIT_CWD
    ? INIT_CWD
    : process.cwd();
}

async function main(): Promise<void> {
  const commandLine = parseCommandLine(
    process.argv.slice(2),
    getWorkingDirectory(),
  );
  const auditJson = await runCommand(commandLine);
  console.log(auditJson.trimEnd());
}

// A reader such as `head` may close the pipe before the audit ends.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
});

// `process.exit` would truncate output that a pipe has not yet accepted.
main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
