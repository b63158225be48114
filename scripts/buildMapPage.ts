/** Bundles map/page into one HTML string, which the app hands to its WebView. */
import { writeFileSync } from "node:fs";
import path from "node:path";

import { buildSync } from "esbuild";

const PAGE_DIRECTORY = path.join(__dirname, "../map/page");
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:";

const { outputFiles } = buildSync({
  entryPoints: [path.join(PAGE_DIRECTORY, "main.ts")],
  outdir: PAGE_DIRECTORY,
  bundle: true,
  minify: true,
  write: false,
  target: ["chrome87", "safari16"],
  // Leaflet's style sheet names images for controls that the page does not use.
  loader: { ".png": "empty" },
});

function getOutputText(extension: string): string {
  const outputFile = outputFiles.find((file) => file.path.endsWith(extension));
  if (!outputFile) throw new Error(`esbuild produced no ${extension} file`);
  return outputFile.text;
}

const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>${getOutputText(".css")}</style>
</head>
<body><script>${getOutputText(".js")}</script></body>
</html>`;

writeFileSync(
  path.join(PAGE_DIRECTORY, "html.generated.ts"),
  `export const MAP_PAGE_HTML: string = ${JSON.stringify(html)};\n`,
);
