// Draws the icons and the splash picture into assets/images.
import { join } from 'node:path';

import { launchChromium } from './chromium';

const YELLOW = '#FFD60A';
const BLUE = '#007AFF';
const CANVAS = 1024;

const box = (x: number, y: number, width: number, height: number, fill: string, radius = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

/** Draws a bordered sheet with two bars and a milestone, 700 wide, around the origin. */
function sheet({
  shadow = '#000',
  frame = '#000',
  paper = '#FFF',
  normal = '#0056CC',
  critical = '#C81E14',
} = {}): string {
  return [
    box(-290, -290, 640, 640, shadow, 44),
    box(-350, -350, 640, 640, frame, 44),
    box(-302, -302, 544, 544, paper, 8),
    box(-242, -226, 270, 100, normal),
    box(-142, -84, 270, 100, critical),
    `<path d="M110 42l78 78-78 78-78-78z" fill="${frame}"/>`,
  ].join('');
}

const place = (scale: number, shapes: string): string =>
  `<g transform="translate(512 512) scale(${scale})">${shapes}</g>`;
const onYellow = (scale: number): string => box(0, 0, CANVAS, CANVAS, YELLOW) + place(scale, sheet());
/** Android's launchers and splash screen keep only a circle of 61% of the canvas. */
const WITHIN_CIRCLE = 0.64;
const STENCIL = sheet({ shadow: '#FFF', frame: '#FFF', paper: '#000', normal: '#FFF', critical: '#FFF' });

const PICTURES = [
  { name: 'icon', size: 1024, shapes: onYellow(1.04) },
  { name: 'favicon', size: 48, shapes: onYellow(1.3) },
  { name: 'adaptive-icon', size: 1024, shapes: place(WITHIN_CIRCLE, sheet()) },
  {
    name: 'monochrome-icon',
    size: 1024,
    shapes: `<mask id="m">${place(WITHIN_CIRCLE, STENCIL)}</mask><g mask="url(#m)">${box(0, 0, CANVAS, CANVAS, '#000')}</g>`,
  },
  { name: 'splash-icon', size: 1024, shapes: place(1, sheet({ shadow: YELLOW, frame: BLUE })) },
];

async function main(): Promise<void> {
  const browser = await launchChromium();
  for (const { name, size, shapes } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 ${CANVAS} ${CANVAS}" style="display:block">${shapes}`,
    );
    await page.screenshot({ path: join(__dirname, `../assets/images/${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void main();
