/** Marker drawings as SVG strings. They need no DOM, so legends in the app draw the same ones. */
import { COLORS } from "@/theme/colors";

import type { HotspotAgeBand, HotspotVerification, MapReportType } from "./types";

export type HotspotKind = HotspotAgeBand | "persistent";

// Markers have a white outline on both basemaps, so they keep the light palette.
const PALETTE = COLORS.light;
const WHITE = PALETTE.onGradient;

/** Paths in a 24 by 24 box. */
const GLYPHS = {
  fire: "M12.6 2c.6 3.6-1.2 5.3-3.2 7.3-1.8 1.8-3.9 3.6-3.9 6.5A6.4 6.4 0 0 0 12 22a6.4 6.4 0 0 0 6.5-6.6c0-5.1-1.2-10.4-5.9-13.4ZM12.3 12.5c1.7 1.3 2.6 3.1 2.6 4.8a2.8 2.8 0 0 1-5.7 0c0-1.9 2.8-2.4 3.1-4.8Z",
  wildlife:
    "M12 11c-3 0-6.5 4.6-6.5 7.5 0 3.7 4 1.7 6.5 1.7s6.5 2 6.5-1.7c0-2.9-3.5-7.5-6.5-7.5ZM6.6 6.3a2.3 3.2 0 1 0 4.6 0 2.3 3.2 0 1 0-4.6 0ZM12.8 6.3a2.3 3.2 0 1 0 4.6 0 2.3 3.2 0 1 0-4.6 0ZM1.8 11a2.1 2.8 0 1 0 4.2 0 2.1 2.8 0 1 0-4.2 0ZM18 11a2.1 2.8 0 1 0 4.2 0 2.1 2.8 0 1 0-4.2 0Z",
  seizure: "M12 2l8.2 4.7-8.2 4.7-8.2-4.7ZM3 8.2l8.2 4.7V22L3 17.3ZM21 8.2v9.1L12.8 22v-9.1Z",
  factory: "M3 20V9l6 3.5V9l6 3.5V4h6v16Z",
};

/** Outlines in a 24 by 24 box centred on the origin. */
const HOTSPOT_STYLES: Record<HotspotKind, { outline: string; fill: string; textFill: string }> = {
  under6h: {
    outline: "M-9.5 0a9.5 9.5 0 1 0 19 0 9.5 9.5 0 1 0-19 0Z",
    fill: PALETTE.hotspotUnder6h,
    textFill: WHITE,
  },
  under24h: {
    outline: "M-2-10q2-2 4 0l8 8q2 2 0 4l-8 8q-2 2-4 0l-8-8q-2-2 0-4Z",
    fill: PALETTE.hotspotUnder24h,
    textFill: PALETTE.onHotspot,
  },
  under72h: {
    outline: "M-5-8H5q3 0 3 3V5q0 3-3 3H-5q-3 0-3-3V-5q0-3 3-3Z",
    fill: PALETTE.hotspotUnder72h,
    textFill: PALETTE.onHotspot,
  },
  older: {
    outline: "M0-10 9.5-3.1 5.9 8.1H-5.9L-9.5-3.1Z",
    fill: PALETTE.hotspotOlder,
    textFill: PALETTE.onHotspot,
  },
  persistent: {
    outline: "M-10.5 0-5.2-9H5.2L10.5 0 5.2 9H-5.2Z",
    fill: PALETTE.textTertiary,
    textFill: WHITE,
  },
};

const VERIFICATION_BADGES = {
  confirmed: { fill: PALETTE.brand, mark: "m-2.4 0 1.7 1.8 3.1-3.5" },
  dismissed: { fill: PALETTE.textSecondary, mark: "m-1.9-1.9 3.8 3.8m0-3.8-3.8 3.8" },
};

function wrapSvg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

function buildGlyph(glyph: keyof typeof GLYPHS, scale: number, fill: string): string {
  return `<path d="${GLYPHS[glyph]}" fill="${fill}" fill-rule="evenodd" transform="scale(${scale}) translate(-12 -12)"/>`;
}

/** A wider translucent stroke stands in for a drop shadow, which is slow to rasterize. */
function buildOutlinedShape(outline: string, fill: string, strokeWidth: number): string {
  return (
    `<path d="${outline}" fill="none" stroke="${PALETTE.text}" stroke-opacity="0.3" stroke-width="${strokeWidth * 1.7}" stroke-linejoin="round"/>` +
    `<path d="${outline}" fill="${fill}" stroke="${WHITE}" stroke-width="${strokeWidth}" stroke-linejoin="round"/>`
  );
}

function buildVerificationBadge(verification: HotspotVerification): string {
  if (verification === "none") return "";
  const { fill, mark } = VERIFICATION_BADGES[verification];
  return (
    `<g transform="translate(7 -7)" stroke="${WHITE}" stroke-linecap="round" stroke-linejoin="round">` +
    `<circle r="5.4" fill="${fill}" stroke-width="1.2"/><path d="${mark}" fill="none" stroke-width="1.5"/></g>`
  );
}

export function buildHotspotSvg(
  kind: HotspotKind,
  verification: HotspotVerification = "none",
): string {
  const { outline, fill, textFill } = HOTSPOT_STYLES[kind];
  const glyph = kind === "persistent" ? buildGlyph("factory", 0.5, textFill) : "";
  return wrapSvg(
    "-13 -13 26 26",
    buildOutlinedShape(outline, fill, 2) + glyph + buildVerificationBadge(verification),
  );
}

export function buildClusterSvg(kind: HotspotKind, countLabel: string): string {
  const { outline, fill, textFill } = HOTSPOT_STYLES[kind];
  const glow = kind === "under6h" ? `<circle r="13" fill="${fill}" fill-opacity="0.24"/>` : "";
  const fontSize = Math.min(8.5, 11 - countLabel.length * 1.4);
  const label = `<text y="${fontSize * 0.36}" fill="${textFill}" font-size="${fontSize}" font-weight="700" text-anchor="middle">${countLabel}</text>`;
  return wrapSvg("-13 -13 26 26", glow + buildOutlinedShape(outline, fill, 1.2) + label);
}

export function buildSelectedHotspotSvg(ageBand: HotspotAgeBand): string {
  const { outline, fill, textFill } = HOTSPOT_STYLES[ageBand];
  const halo = `<circle r="17" fill="${fill}" fill-opacity="0.2" stroke="${fill}"/>`;
  return wrapSvg(
    "-18 -18 36 36",
    halo + buildOutlinedShape(outline, fill, 1.3) + buildGlyph("fire", 0.48, textFill),
  );
}

/** The tip of the pin is at the bottom centre of a box with a 7:9 aspect ratio. */
export function buildPinSvg(reportType: MapReportType, isMuted = false): string {
  const outline = "M0 20C-4 14.5-12 8-12 0a12 12 0 0 1 24 0c0 8-8 14.5-12 20Z";
  const fill = isMuted ? PALETTE.controlBorder : PALETTE[reportType];
  return wrapSvg(
    "-14 -14 28 36",
    buildOutlinedShape(outline, fill, 2) + buildGlyph(reportType, 0.62, WHITE),
  );
}
