import { PALETTES } from '@/constants/palettes';

const INKS = ['text', 'muted', 'normal', 'critical', 'late', 'complete', 'milestone'];

/** As WCAG 2 defines them. */
function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

describe.each([
  ['LIGHT', 4.5],
  ['DARK', 4.5],
  ['SITE', 7],
])('%s', (name, least) => {
  const palette = PALETTES[name];

  test.each(INKS)(`%s reaches ${least}:1 on both backgrounds`, (ink) => {
    expect(contrast(palette[ink], palette.page)).toBeGreaterThanOrEqual(least);
    expect(contrast(palette[ink], palette.band)).toBeGreaterThanOrEqual(least);
  });

  test('a button can be read, and frames reach 3:1', () => {
    expect(contrast(palette.onButton, palette.button)).toBeGreaterThanOrEqual(least);
    for (const frame of [palette.frame, palette.buttonFrame]) {
      expect(Math.min(contrast(frame, palette.page), contrast(frame, palette.band))).toBeGreaterThanOrEqual(3);
    }
  });
});
