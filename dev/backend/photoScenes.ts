/** Sample photos as SVG, for the seed and for the preview's camera. Imports nothing from Node. */
import {
  BAMBOO_BUNDLE,
  CHITAL,
  drawGrass,
  drawLogStack,
  drawTree,
  ELEPHANT,
  FLAME,
  LOADED_TRUCK,
  placePart,
  PUGMARK,
  repeatPart,
  SCALE_RULER,
} from "./sceneParts";

export const SCENE_SIZE = { width: 1200, height: 900 };

const LIGHTING = {
  morning: {
    sky: ["#9fcbe4", "#f5efd6"],
    hills: ["#9dbcb4", "#6f9c82"],
    ground: ["#a9b866", "#627f3c"],
    crown: "#2f6540",
  },
  evening: {
    sky: ["#e9a468", "#fbe6b4"],
    hills: ["#c0a184", "#7f8a62"],
    ground: ["#bfa75e", "#77692f"],
    crown: "#3a5732",
  },
  haze: {
    sky: ["#8f9ba3", "#ecd9bb"],
    hills: ["#a3a394", "#737f68"],
    ground: ["#94824a", "#3d3222"],
    crown: "#2c4a31",
  },
  dusk: {
    sky: ["#3d3653", "#e58a4e"],
    hills: ["#6d4f52", "#43393c"],
    ground: ["#5c4428", "#211a15"],
    crown: "#1d2a20",
  },
} as const;

function defineGradient(id: string, [topColor, bottomColor]: readonly [string, string]) {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
}

function drawLandscape(lightingName: keyof typeof LIGHTING, subject: string) {
  const { sky, hills, ground, crown } = LIGHTING[lightingName];
  const tree = drawTree(crown, "#3b2b1f");
  return `<defs>${defineGradient(`${lightingName}Sky`, sky)}${defineGradient(`${lightingName}Ground`, ground)}</defs>
    <rect width="1200" height="580" fill="url(#${lightingName}Sky)"/>
    <g fill="#fff8e1"><circle cx="880" cy="240" r="110" opacity=".18"/><circle cx="880" cy="240" r="58" opacity=".7"/></g>
    <path d="M0 400q140-130 290-60t270-40 300 50 340-30v280H0z" fill="${hills[0]}"/>
    <path d="M0 470q200-90 400-20t400-10 400 20v140H0z" fill="${hills[1]}"/>
    <g opacity=".62">${repeatPart(22, (index, noise) => placePart(tree, index * 57, 585, 0.36 + noise * 0.24))}</g>
    <path d="M0 575q300-26 600-6t600-4v335H0z" fill="url(#${lightingName}Ground)"/>
    ${placePart(tree, 235, 625, 1.05)}${placePart(tree, 1000, 615, 0.95, true)}
    ${subject}
    ${placePart(tree, 30, 860, 2.3)}${placePart(tree, 1190, 830, 2, true)}
    ${repeatPart(16, (index, noise) => placePart(drawGrass(crown), index * 78, 910 - noise * 30, 0.7 + noise * 0.7))}`;
}

function drawFireFront(flameScale: number, smokeColor: string) {
  const smoke = repeatPart(26, (index, noise) => {
    const x = 520 + index * 11 + (noise - 0.5) * (260 + index * 6);
    return `<circle cx="${x}" cy="${620 - index * 25}" r="${90 + index * 6}" fill="url(#smoke)"/>`;
  });
  const flames = repeatPart(15, (index, noise) => {
    const scale = flameScale * (0.45 + noise * 0.5 + Math.sin((index / 14) * Math.PI) * 0.6);
    return placePart(FLAME, 170 + index * 62, 745 + noise * 24, scale, index % 2 === 0);
  });
  const embers = repeatPart(34, (index, noise) => {
    const y = 700 - ((index * 53) % 260) * flameScale;
    return `<circle cx="${220 + noise * 780}" cy="${y}" r="${2 + (index % 3)}" fill="#ffc454"/>`;
  });
  const defineGlow = (id: string, color: string) =>
    `<radialGradient id="${id}"><stop stop-color="${color}" stop-opacity=".7"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`;
  return `<defs>${defineGlow("smoke", smokeColor)}${defineGlow("glow", "#ff9d33")}</defs>
    ${smoke}<ellipse cx="600" cy="690" rx="620" ry="${240 * flameScale}" fill="url(#glow)"/>${flames}${embers}
    <path d="M0 765q150-30 300-18t300-6 300 4 300 10v145H0z" fill="#221a15"/>`;
}

function drawPugmarkTrail() {
  const pebbles = repeatPart(90, (index, noise) => {
    const fill = index % 2 ? "#d2b48a" : "#6f5236";
    return `<ellipse cx="${noise * 1200}" cy="${(index * index * 37) % 900}" rx="${4 + (index % 7)}" ry="${3 + (index % 4)}" fill="${fill}" opacity=".55"/>`;
  });
  const leaves = repeatPart(14, (index, noise) => {
    const leaf = `<g transform="rotate(${noise * 360})"><path d="M-70 0q60-56 140 0-80 56-140 0z" fill="${index % 3 ? "#b8762f" : "#74803a"}"/><path d="M-84 0H60" stroke="#5c4122" stroke-width="3"/></g>`;
    return placePart(
      leaf,
      index % 2 ? 30 + noise * 260 : 1170 - noise * 200,
      index % 2 ? index * 26 : 900 - index * 26,
      1,
    );
  });
  const pugmark = `<g transform="rotate(42)">${PUGMARK}</g>`;
  return `<defs>${defineGradient("soil", ["#b08c60", "#8a6742"])}</defs><rect width="1200" height="900" fill="url(#soil)"/>
    ${pebbles}${leaves}${placePart(pugmark, 230, 740, 1.4)}${placePart(pugmark, 590, 460, 1.6)}${placePart(pugmark, 950, 210, 1.4)}
    ${placePart(SCALE_RULER, 660, 640, 1)}`;
}

const SCENES = {
  fire: [
    () => drawLandscape("evening", drawFireFront(1.3, "#4a4340")),
    () => drawLandscape("haze", drawFireFront(0.85, "#5f6061")),
    () => drawLandscape("dusk", drawFireFront(0.5, "#a79c98")),
  ],
  wildlife: [
    () =>
      drawLandscape(
        "morning",
        placePart(ELEPHANT, 850, 660, 0.85) +
          placePart(ELEPHANT, 440, 780, 1.5) +
          placePart(ELEPHANT, 830, 810, 0.68),
      ),
    drawPugmarkTrail,
    () =>
      drawLandscape(
        "evening",
        placePart(CHITAL, 880, 690, 0.85, true) +
          placePart(CHITAL, 330, 710, 0.95) +
          placePart(CHITAL, 600, 810, 1.5),
      ),
  ],
  seizure: [
    () =>
      drawLandscape(
        "haze",
        `<path d="M530 570h140l380 330H150z" fill="#b47a4c"/>${placePart(LOADED_TRUCK, 600, 820, 1.05)}`,
      ),
    () =>
      drawLandscape(
        "morning",
        placePart(drawLogStack(6, 4), 600, 800, 1.2) + placePart(SCALE_RULER, 600, 826, 0.8),
      ),
    () => drawLandscape("evening", placePart(BAMBOO_BUNDLE, 600, 800, 1.1)),
  ],
};

/** `variantIndex` wraps around. The wildlife variants are elephants, pugmarks and chital. */
export function buildSceneSvg(type: keyof typeof SCENES, variantIndex: number): string {
  const { width, height } = SCENE_SIZE;
  const drawScene = SCENES[type][variantIndex % SCENES[type].length]!;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${drawScene()}</svg>`;
}
