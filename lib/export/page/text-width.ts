export interface Font {
  size: number;
  isBold: boolean;
}

/**
 * In font sizes; the first match counts. No font can be measured before it is printed, so each figure is on the wide
 * side of what Helvetica, Roboto and the platforms' fonts for other scripts take.
 */
const WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/[ .,:;'|!ijlI·ı’‘]/, 0.29],
  [/[ftr()[\]{}\-"`›‹ł]/, 0.37],
  [/[/\\*°²³“”]/, 0.45],
  [/[cksvxyzJ]/, 0.53],
  [/[mMæœ%]/, 0.9],
  [/[W@ÆŒ—…№ЖМФШЩЫЮЉЊ]/, 1.06],
  [/[жмфшщыюљњωψφ]/, 0.86],
  [/[wGOQØ&]/, 0.78],
  [/[FLTZ]/, 0.62],
  [/[ABEKPSVXY]/, 0.67],
  [/[a-z0-9]/, 0.57],
  [/[!-`{-~×±–−«»]/, 0.73],
  [/(?=\p{Ll})[\u00a0-\u052f]/u, 0.61],
  [/[\u00a0-\u052f]/, 0.79],
  [/[اأإآ]/, 0.33],
  [/[سشصض]/, 1.1],
  [/[\u0590-\u08ff]/, 0.62],
  [/[\u0900-\u097f\u0e00-\u0eff]/, 0.72],
  [/[\u1100-\u11ff\u2e80-\ud7a3\uf900-\ufaff\uff00-\uffef]/, 1],
  // An emoji has two of these halves.
  [/[\ud800-\udfff]/, 0.7],
  [/[^]/, 1.4],
];
const BOLD_FACTOR = 1.1;

const known = new Float32Array(0x10000).fill(-1);

/** Measures one UTF-16 unit, in font sizes. */
export function unitWidth(code: number): number {
  if (known[code] < 0) {
    // An accented letter is as wide as its base.
    const base = String.fromCharCode(code).normalize('NFD')[0];
    known[code] = WIDTHS.find(([pattern]) => pattern.test(base))![1];
  }
  return known[code];
}

export function pointsPerUnit({ size, isBold }: Font): number {
  return isBold ? size * BOLD_FACTOR : size;
}

export function textWidth(text: string, font: Font): number {
  let width = 0;
  for (let i = 0; i < text.length; i++) {
    const code = text.charCodeAt(i);
    width += known[code] < 0 ? unitWidth(code) : known[code];
  }
  return width * pointsPerUnit(font);
}

export function widestWord(text: string, font: Font): number {
  return text.split(' ').reduce((widest, word) => Math.max(widest, textWidth(word, font)), 0);
}
