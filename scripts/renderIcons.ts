import { chromium } from '@playwright/test';

import { COLORS } from '@/theme/tokens';

import { findChromium } from './findChromium';

const SIZE = 1024;
const { heroStart, heroEnd, heroWithin, heroWarning } = COLORS.light;

type Circle = [x: number, y: number, radius: number];

const SLICE_PATH =
  'M-166 260Q-210 260-210 216V-30C-304-84-286-260 0-260S304-84 210-30V216Q210 260 166 260Z';
const BITE: Circle[] = [
  [118, -246, 68],
  [176, -172, 72],
  [258, -128, 66],
  [240, -240, 80],
];
/** The trail starts as holes in the slice, and leaves through the bite as crumbs. */
const HOLES: Circle[] = [
  [-112, 168, 17],
  [-42, 138, 20],
  [14, 76, 23],
  [42, -8, 26],
  [68, -94, 26],
];
const CRUMBS: Circle[] = [
  [204, -206, 34],
  [282, -268, 24],
  [340, -330, 16],
];

function drawCircles(circles: Circle[], color: string): string {
  return circles
    .map(([x, y, radius]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`)
    .join('');
}

/** Draws the bitten slice and its trail of crumbs, `scale` times their size on the iOS icon. */
function drawMark(scale: number): string {
  return `<g transform="translate(${SIZE / 2} ${SIZE / 2}) scale(${scale}) translate(-22 24)">
    <mask id="cutouts"><path d="${SLICE_PATH}" fill="white"/>${drawCircles([...BITE, ...HOLES], 'black')}</mask>
    <path d="${SLICE_PATH}" fill="${heroWithin}" mask="url(#cutouts)"/>
    ${drawCircles(CRUMBS, heroWarning)}
  </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<linearGradient id="hero" x2="1" y2="1">
      <stop stop-color="${heroStart}"/><stop offset="1" stop-color="${heroEnd}"/>
    </linearGradient>
    <rect width="${SIZE}" height="${SIZE}" rx="${cornerRadius}" fill="url(#hero)"/>`;
}

const IMAGES = {
  icon: drawBackground(0) + drawMark(1.08),
  // Android may crop everything outside a circle of 61% of the width.
  'adaptive-icon': drawMark(0.68),
  'splash-icon': drawBackground(SIZE / 2) + drawMark(0.95),
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void renderIcons();
