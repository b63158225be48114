/** Exports the Android and iOS release bundles and checks their content and size. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const MAX_BUNDLE_BYTES = 6_000_000;
const MAX_ASSET_BYTES = 5_000_000;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

const readJson = (file: string) =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), "utf8"));
const getSize = (file: string) => statSync(path.join(OUTPUT_DIRECTORY, file)).size;

execFileSync(
  "npx",
  ["expo", "export", "--platform", "android", "--platform", "ios", "--source-maps"],
  {
    env: { ...process.env, EXPO_PUBLIC_API_URL: "https://machan.example" },
    stdio: ["ignore", "ignore", "inherit"],
  },
);

const filesByPlatform: Record<string, PlatformFiles> = readJson("metadata.json").fileMetadata;
for (const [platform, { bundle, assets }] of Object.entries(filesByPlatform)) {
  const sources: string[] = readJson(`${bundle}.map`).sources;
  const bundleBytes = getSize(bundle);
  const assetBytes = assets.reduce((sum, asset) => sum + getSize(asset.path), 0);
  console.log(
    `${platform}: ${sources.length} modules, ${bundleBytes} bundle bytes, ${assetBytes} asset bytes`,
  );

  assert(sources.includes("/device/expo/index.ts"), `${platform} bundle lacks the Expo device`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests)\//.test(source)),
    [],
    `${platform} bundle holds development modules`,
  );
  assert(bundleBytes <= MAX_BUNDLE_BYTES, `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  assert(assetBytes <= MAX_ASSET_BYTES, `${platform} assets exceed ${MAX_ASSET_BYTES} bytes`);
}
