import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import { join, resolve } from "node:path";
import { createTemporaryDirectory, runExpo } from "./expoCli";

const EXPECTED_PERMISSIONS = [
  "ACCESS_NOTIFICATION_POLICY removed",
  "BILLING",
  "FOREGROUND_SERVICE removed",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "READ_EXTERNAL_STORAGE removed",
  "SCHEDULE_EXACT_ALARM removed",
  "SYSTEM_ALERT_WINDOW removed",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE removed",
];

const projectDirectory = createTemporaryDirectory();
for (const path of ["app.json", "package.json", "assets", "plugins"])
  cpSync(path, join(projectDirectory, path), { recursive: true });
symlinkSync(resolve("node_modules"), join(projectDirectory, "node_modules"));
runExpo("prebuild", projectDirectory, "--no-install");

function readGeneratedFile(path: string): string {
  return readFileSync(join(projectDirectory, path), "utf8");
}

function assertExists(path: string): void {
  assert(existsSync(join(projectDirectory, path)), `${path} does not exist`);
}

const manifest = readGeneratedFile("android/app/src/main/AndroidManifest.xml");
const permissionTags = manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"( tools:node="remove")?/g);
assert.deepEqual(
  Array.from(permissionTags, ([, name, removal]) => (removal ? `${name} removed` : name)).sort(),
  EXPECTED_PERMISSIONS,
);

const mavenUrl = readGeneratedFile("android/gradle.properties").match(/extraMavenRepos=\[\{"url":"(.+?)"/)?.[1];
assertExists(`android/app/${mavenUrl}/app/notifee/core/maven-metadata.xml`);
assertExists("android/app/src/main/res/drawable-xxxhdpi/notification_icon.png");

assert.match(readGeneratedFile("ios/Pipwell/Info.plist"), /UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
assert.doesNotMatch(readGeneratedFile("ios/Pipwell/Pipwell.entitlements"), /<key>/);
console.log("The generated native configuration is as expected");
