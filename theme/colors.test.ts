import { COLORS } from "./colors";
import { TONES } from "./tones";

function getLuminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...["text", "textSecondary", "textTertiary"].flatMap((text) =>
    ["pageBackground", "cardBackground", "surface"].map((background) => [text, background]),
  ),
  ...Object.values(TONES).flatMap(({ foreground, tint }) => [
    [foreground, tint],
    [foreground, "cardBackground"],
    ["text", tint],
  ]),
  ...["brand", "wildlife", "seizure", "fire"].flatMap((tone) => [
    ["onAccent", tone],
    ["onGradient", `${tone}GradientStart`],
  ]),
  ["onGradientMuted", "brandGradientStart"],
  ["fireOnSummary", "summaryGradientStart"],
];

test.each(["light", "dark"])("all text in the %s theme has a contrast of 4.5", (scheme) => {
  const colors = COLORS[scheme];

  expect(
    TEXT_PAIRS.filter(
      ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
    ),
  ).toEqual([]);
});
