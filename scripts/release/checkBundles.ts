import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import { basename, join } from "node:path";
import { createTemporaryDirectory, runExpo } from "./expoCli";

const MAX_BYTECODE_BYTES = 6_000_000;
const EXPECTED_FONTS = [
  "Figtree_400Regular.ttf",
  "Figtree_400Regular_Italic.ttf",
  "Figtree_600SemiBold.ttf",
  "Figtree_700Bold.ttf",
  "Ionicons.ttf",
  "MaterialCommunityIcons.ttf",
];

const outputDirectory = createTemporaryDirectory();
// As in a release build, source maps move the debug information out of the bytecode.
runExpo(
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--source-maps",
  "--dump-assetmap",
  "--output-dir",
  outputDirectory,
);

function readOutputJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(outputDirectory, path), "utf8"));
}

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<"ios" | "android", { bundle: string }> }>(
  "metadata.json",
);
for (const platform of ["ios", "android"] as const) {
  const { bundle } = fileMetadata[platform];
  assert.match(bundle, /\.hbc$/);
  const { size } = statSync(join(outputDirectory, bundle));
  assert(
    size <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode has ${size} bytes; expected at most ${MAX_BYTECODE_BYTES}`,
  );

  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  assert(sources.includes("/services/reminders.ts"), `The ${platform} bundle lacks the real services`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|scripts)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${size} bytes of Hermes bytecode, no development module`);
}

const assetFiles = Object.values(readOutputJson<Record<string, { files: string[] }>>("assetmap.json")).flatMap(
  ({ files }) => files,
);
assert.deepEqual(
  assetFiles
    .map((file) => basename(file))
    .filter((name) => name.endsWith(".ttf"))
    .sort(),
  EXPECTED_FONTS,
);
