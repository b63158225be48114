/** Generates the native projects in a temporary copy and checks what they ask of the phone. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const directory = mkdtempSync(path.join(tmpdir(), "machan-prebuild-"));
const readText = (file: string) => readFileSync(path.join(directory, file), "utf8");

function findAll(text: string, pattern: RegExp) {
  return Array.from(text.matchAll(pattern), ([, name]) => name).sort();
}

try {
  for (const name of ["app.config.js", "package.json", "assets", "plugins"]) {
    cpSync(name, path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(directory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], { cwd: directory, stdio: "pipe" });

  // Gradle later merges in the libraries' own permissions, for notifications and network state.
  const manifest = readText("android/app/src/main/AndroidManifest.xml");
  assert.deepEqual(findAll(manifest, /permission\.(\w+)"\/>/g), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "VIBRATE",
  ]);
  assert.deepEqual(findAll(manifest, /permission\.(\w+)" tools:node="remove"/g), [
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  assert.match(manifest, /allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(readText("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=200$/m);

  const infoPlist = readText("ios/Machan/Info.plist");
  assert.deepEqual(findAll(infoPlist, /NS(\w+)UsageDescription/g), [
    "Camera",
    "LocalNetwork",
    "LocationWhenInUse",
    "PhotoLibrary",
  ]);
  assert.match(infoPlist, /<string>processing<\/string>/);
  assert.match(readText("ios/Machan/Machan.entitlements"), /aps-environment/);
  console.log("Native permissions are as expected.");
} finally {
  rmSync(directory, { recursive: true });
}
