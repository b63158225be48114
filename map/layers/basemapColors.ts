import type { MapTheme } from "./types";

const LIGHT_COLORS = {
  land: "#F5F2E8",
  forest: "#69AD6B",
  water: "#A3CDE6",
  river: "#8FC0DF",
  waterText: "#3A6F96",
  text: "#25302B",
  minorText: "#56615A",
  halo: "#F7F6EF",
  outline: "#2F6347",
  mask: "#FFFFFF",
  road: "#FFFFFF",
  highway: "#F3BF72",
  roadCasing: "#CFC8B6",
};

export type BasemapColors = typeof LIGHT_COLORS;

export const BASEMAP_COLORS: Record<MapTheme, BasemapColors> = {
  light: LIGHT_COLORS,
  dark: {
    land: "#2B3432",
    forest: "#3A7A53",
    water: "#173B57",
    river: "#3A739B",
    waterText: "#86B4D6",
    text: "#EDF1EC",
    minorText: "#B2BEB6",
    halo: "#19211F",
    outline: "#8ED0A8",
    mask: "#080C0E",
    road: "#69726F",
    highway: "#B08E56",
    roadCasing: "#1F2726",
  },
};
