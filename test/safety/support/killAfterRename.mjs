// Preloaded with `node --import`. Sends SIGKILL to its own process directly
// after the rename whose number is in KILL_AFTER_RENAME_COUNT.
import fs from "node:fs";
import { syncBuiltinESMExports } from "node:module";

const { rename } = fs.promises;
let remainingCount = Number(process.env.KILL_AFTER_RENAME_COUNT);

fs.promises.rename = async (sourcePath, targetPath) => {
  await rename(sourcePath, targetPath);
  // The loader's own cache files are renamed too, with paths that are strings.
  if (Buffer.isBuffer(sourcePath) && --remainingCount === 0) {
    process.kill(process.pid, "SIGKILL");
  }
};
syncBuiltinESMExports();
