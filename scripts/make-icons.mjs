// Draws the icons and the splash picture into assets/images. CHROMIUM names the browser to draw with.
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

const YELLOW = '#FFD60A';
const BLUE = '#007AFF';
const CANVAS = 1024;

const box = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

/** A bordered sheet with a hard shadow, holding two bars and a milestone. It is 700 wide, around the origin. */
function sheet({ shadow, frame = '#000', paper = '#FFF', normal = '#0056CC', critical = '#C81E14' }) {
  return [
    box(-290, -290, 640, 640, shadow, 44),
    box(-350, -350, 640, 640, frame, 44),
    box(-302, -302, 544, 544, paper, 8),
    box(-242, -226, 270, 100, normal),
    box(-142, -84, 270, 100, critical),
    `<path d="M110 42l78 78-78 78-78-78z" fill="${frame}"/>`,
  ].join('');
}

const place = (scale, shapes) => `<g transform="translate(512 512) scale(${scale})">${shapes}</g>`;
const onYellow = (scale) => box(0, 0, CANVAS, CANVAS, YELLOW) + place(scale, sheet({ shadow: '#000' }));
/** Android's launchers and splash screen keep only a circle of 61% of the canvas. */
const WITHIN_CIRCLE = 0.64;
const STENCIL = sheet({ shadow: '#FFF', frame: '#FFF', paper: '#000', normal: '#FFF', critical: '#FFF' });

const PICTURES = [
  { name: 'icon', size: 1024, shapes: onYellow(1.04) },
  { name: 'favicon', size: 48, shapes: onYellow(1.3) },
  { name: 'adaptive-icon', size: 1024, shapes: place(WITHIN_CIRCLE, sheet({ shadow: '#000' })) },
  {
    name: 'monochrome-icon',
    size: 1024,
    shapes: `<mask id="m">${place(WITHIN_CIRCLE, STENCIL)}</mask><g mask="url(#m)">${box(0, 0, CANVAS, CANVAS, '#000')}</g>`,
  },
  { name: 'splash-icon', size: 1024, shapes: place(1, sheet({ shadow: YELLOW, frame: BLUE })) },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium' });
for (const { name, size, shapes } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 ${CANVAS} ${CANVAS}" style="display:block">${shapes}`,
  );
  const path = fileURLToPath(new URL(`../assets/images/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
