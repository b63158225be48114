/** SVG fragments for the sample photos, in a scene of 1200 by 900 units. */

export function placePart(part: string, x: number, y: number, scale: number, isMirrored = false) {
  return `<g transform="translate(${x} ${y}) scale(${isMirrored ? -scale : scale} ${scale})">${part}</g>`;
}

export function repeatPart(count: number, drawPart: (index: number, noise: number) => string) {
  // Multiples of the golden ratio spread evenly over [0, 1), and are the same on every run.
  return Array.from({ length: count }, (_, index) =>
    drawPart(index, ((index + 1) * 0.618034) % 1),
  ).join("");
}

/** Each part below stands on its origin. */
export function drawTree(crownColor: string, trunkColor: string) {
  return `<path d="M-9 0l4-150-34-50 6-4 32 40 30-52 7 4-31 62 4 150z" fill="${trunkColor}"/>
    <g fill="${crownColor}"><ellipse cy="-262" rx="66" ry="52"/><ellipse cx="-56" cy="-218" rx="54" ry="38"/><ellipse cx="56" cy="-222" rx="56" ry="40"/></g>
    <g fill="#fff" opacity=".07"><ellipse cx="-14" cy="-280" rx="40" ry="24"/><ellipse cx="-68" cy="-230" rx="28" ry="16"/></g>`;
}

export function drawGrass(color: string) {
  return `<path d="M0 0q-6-30-24-44 20 8 28 32 0-34 10-54 0 30 2 52 10-22 28-28-16 16-20 42z" fill="${color}"/>`;
}

const FLAME_OUTLINE =
  "M-46 0c-16-44 16-62 12-104 16 10 20 26 20 40 16-26 26-56 14-96 44 34 46 76 38 104 10-4 16-14 18-26 14 30 8 62-8 82z";

export const FLAME = `<path d="${FLAME_OUTLINE}" fill="#e2490f"/>
  <path d="${FLAME_OUTLINE}" fill="#f9932a" transform="scale(.72)"/>
  <path d="${FLAME_OUTLINE}" fill="#ffe07a" transform="scale(.4)"/>`;

const SHADOW = `<ellipse rx="150" ry="14" opacity=".18"/>`;

export const ELEPHANT = `${SHADOW}
  <path d="M-78-90h40l6 90h-40zM28-90h40l-10 90H20z" fill="#4d4f55"/>
  <path d="M-122-140q-22 30-18 78" fill="none" stroke="#55575d" stroke-width="6" stroke-linecap="round"/>
  <path d="M-124-120c0-70 54-100 116-100 30 0 52 8 66 18 10-22 40-24 52-12 30-2 46 28 44 62-2 40 0 78 10 104 4 10 14 10 20 4l6 12c-16 16-42 8-50-14-8-20-12-44-20-62-10 6-24 8-36 6L90 0H46l-8-72c-30 10-70 10-100 0L-78 0h-44l6-70q-8-24-8-50z" fill="#696b72"/>
  <path d="M84-192c-40-14-62 8-54 44 6 26 26 46 40 42 18-22 22-56 14-86z" fill="#55575d"/>
  <path d="M118-118q14 26 50 22-24-8-36-30z" fill="#f6efdc"/><circle cx="120" cy="-162" r="4.5" fill="#1e1f22"/>`;

export const CHITAL = `${placePart(SHADOW, 0, 0, 0.6)}
  <path d="M-58-96l-10 50 4 46M-42-96l6 50-8 46M38-96l-2 96M52-96l10 48-4 48" fill="none" stroke="#8d5526" stroke-width="9" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M-76-122c0-28 40-30 70-26 20 2 36-2 46-14l18-40c8-12 22-10 30-2l28 20c2 8-4 12-12 10l-20-2c-4 30-10 66-28 84-30 16-70 10-92 4-24 8-40-8-40-34z" fill="#bd7637"/>
  <path d="M62-204l-24-14q2 20 20 24z" fill="#8d5526"/>
  <path d="M70-208q-26-36-14-78M62-222l20-18M55-256l-20-18" fill="none" stroke="#5b4026" stroke-width="5" stroke-linecap="round"/>
  <circle cx="86" cy="-194" r="3" fill="#1e1f22"/>
  ${repeatPart(18, (index, noise) => `<circle cx="${-62 + index * 6}" cy="${-136 + noise * 36}" r="2.8" fill="#fbf1de"/>`)}`;

export const PUGMARK = `<g fill="#5a3e28" stroke="#c7a57b" stroke-width="4">
  <path d="M0-26c26 0 56 40 48 62-6 16-28 6-48 10-20-4-42 6-48-10-8-22 22-62 48-62z"/>
  ${[-46, -15, 15, 46].map((angle) => `<ellipse cy="-92" rx="17" ry="25" transform="translate(0 28) rotate(${angle})"/>`).join("")}</g>`;

const LOG_END = `<circle r="46" fill="#4e3320"/><circle r="39" fill="#dcae72"/>
  <g fill="none" stroke="#b07f47" stroke-width="2.5"><circle r="28"/><circle r="17"/><circle r="6"/><path d="M4-4l26-22"/></g>`;

/** A pyramid of logs, seen from their cut ends. */
export function drawLogStack(baseCount: number, rowCount: number) {
  return repeatPart(rowCount, (rowIndex) =>
    repeatPart(baseCount - rowIndex, (index, noise) => {
      const x = (index - (baseCount - rowIndex - 1) / 2) * 92;
      const log = `<g transform="rotate(${(noise + rowIndex / 3) * 360})">${LOG_END}</g>`;
      return placePart(log, x, -46 - rowIndex * 79, 0.94 + noise * 0.1);
    }),
  );
}

export const LOADED_TRUCK = `${placePart(SHADOW, 0, 0, 2.2)}
  <rect x="-215" y="-470" width="430" height="300" rx="44" fill="#d8892b"/><rect x="-170" y="-440" width="340" height="80" rx="16" fill="#35505c"/>
  <g fill="#202226"><rect x="-240" y="-130" width="104" height="130" rx="22"/><rect x="136" y="-130" width="104" height="130" rx="22"/><rect x="-150" y="-86" width="300" height="28"/></g>
  ${placePart(drawLogStack(5, 3), 0, -176, 1)}
  <path d="M-262-330h24v154h476v-154h24v226h-524z" fill="#1f6c8c"/>
  <g fill="#d9382b"><rect x="-244" y="-154" width="56" height="28" rx="8"/><rect x="188" y="-154" width="56" height="28" rx="8"/></g>
  <rect x="-76" y="-160" width="152" height="40" rx="6" fill="#f4cf45"/><path d="M-60-140H60" stroke="#202226" stroke-width="14" stroke-dasharray="22 8 22 8 12 8 40"/>`;

export const BAMBOO_BUNDLE = `${placePart(SHADOW, 0, 0, 2.8)}
  ${repeatPart(11, (index, noise) => {
    const pole = `M${-400 + noise * 70} ${-14 - index * 17}l740 ${noise * 22 - 14}`;
    return `<path d="${pole}" stroke="${index % 2 ? "#a9b04f" : "#cbc268"}" stroke-width="19" stroke-linecap="round"/>
      <path d="${pole}" stroke="#6b7130" stroke-width="21" stroke-dasharray="4 96"/>`;
  })}
  <path d="M-190-202q-16 100 0 198M190-200q16 100 0 198" fill="none" stroke="#6b4526" stroke-width="12" stroke-linecap="round"/>`;

export const SCALE_RULER = `<rect x="-150" y="-22" width="300" height="44" rx="4" fill="#f7f3e6"/>
  <path d="M-140 8h280" stroke="#202226" stroke-width="16" stroke-dasharray="28"/>`;
