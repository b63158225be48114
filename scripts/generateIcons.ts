/** Renders the app, splash and notification icons from assets/brand/logo.svg. */
import { readFile } from "node:fs/promises";

import sharp from "sharp";

import { COLORS } from "../theme/colors";

const { brand, brandGradientStart, brandGradientEnd, onGradient } = COLORS.light;

const BACKGROUND = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="${brandGradientStart}"/><stop offset="1" stop-color="${brandGradientEnd}"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#background)"/>`;

const ICONS = [
  { fileName: "icon.png", size: 1024, logoSize: 640, background: BACKGROUND },
  { fileName: "icon-foreground.png", size: 1024, logoSize: 480, background: "" },
  { fileName: "notification-icon.png", size: 96, logoSize: 88, background: "" },
];

async function generateIcons(): Promise<void> {
  const logo = (await readFile("assets/brand/logo.svg", "utf8")).replace(brand, onGradient);
  for (const { fileName, size, logoSize, background } of ICONS) {
    const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${background}</svg>`;
    const input = await sharp(Buffer.from(logo)).resize(logoSize).png().toBuffer();
    await sharp(Buffer.from(canvas)).composite([{ input }]).toFile(`assets/brand/${fileName}`);
  }
}

void generateIcons();
