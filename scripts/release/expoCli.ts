import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export function runExpo(...commandArguments: string[]): void {
  execFileSync("npx", ["expo", ...commandArguments], { stdio: "inherit" });
}

/** Returns an empty directory that is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), "pipwell-"));
  process.on("exit", () => rmSync(directory, { recursive: true }));
  return directory;
}
