// Draws the icons and splash images, and renders them to PNG in assets/: `npx tsx scripts/renderAssets.ts`.
import path from 'node:path';

import { launchBrowser } from '../e2e/support/browser';

// Colours of the green palette. Every drawing is centred on the origin.
const HERO_START = '#26735A';
const HERO_END = '#013F34';
const ACCENT = '#F4B854';
const WHITE = '#FFFFFF';

const HERO_GRADIENT = `
  <linearGradient id="hero" x2="1" y2="1">
    <stop stop-color="${HERO_START}"/><stop offset="1" stop-color="${HERO_END}"/>
  </linearGradient>`;

function drawBell(color: string, scale = 1): string {
  return `
    <g fill="${color}" transform="scale(${scale})">
      <circle cy="-176" r="30"/>
      <path d="M0-166c78 0 122 58 122 130v36c0 32 12 52 34 74 16 16 6 42-18 42h-276c-24 0-34-26-18-42 22-22 34-42 34-74v-36c0-72 44-130 122-130z"/>
      <path d="M-50 140h100a50 50 0 0 1-100 0z"/>
    </g>`;
}

function drawRing(radius: number, color: string, opacity: number, width = 10): string {
  return `<circle r="${radius}" fill="none" stroke="${color}" stroke-opacity="${opacity}" stroke-width="${width}"/>`;
}

/** A radar contact at 45° on a ring that is open around it. */
function drawRingWithContact(
  radius: number,
  width: number,
  ringColor: string,
  contactColor: string,
  opacity = 1,
): string {
  const contactRadius = 30 + width;
  const circumference = 2 * Math.PI * radius;
  const gapLength = 2 * contactRadius + 44 + width;
  return `
    <g transform="rotate(-45)">
      <circle r="${radius}" fill="none" stroke="${ringColor}" stroke-opacity="${opacity}" stroke-width="${width}"
        stroke-linecap="round" stroke-dasharray="${circumference - gapLength} ${gapLength}"
        stroke-dashoffset="${-gapLength / 2}"/>
      <circle cx="${radius}" r="${contactRadius}" fill="${contactColor}"/>
    </g>`;
}

function drawSplash(ringColor: string, haloColor: string): string {
  return `
    ${HERO_GRADIENT}
    ${drawRingWithContact(450, 8, ringColor, ACCENT, 0.4)}
    <circle r="350" fill="${haloColor}"/><circle r="236" fill="url(#hero)"/>
    ${drawBell(WHITE, 0.7)}`;
}

const BACKGROUND = `${HERO_GRADIENT}<rect x="-512" y="-512" width="1024" height="1024" fill="url(#hero)"/>`;
const EMBLEM = `
  <circle r="318" fill="${WHITE}" fill-opacity="0.07"/>
  ${drawRing(510, WHITE, 0.1)}${drawRing(414, WHITE, 0.2)}${drawRingWithContact(318, 14, WHITE, ACCENT, 0.5)}
  ${drawBell(WHITE)}`;
const SILHOUETTE = `${drawRingWithContact(318, 30, WHITE, WHITE)}${drawBell(WHITE)}`;

/** `extent` is the side of the drawn area. A launcher shows the central two thirds of an adaptive layer. */
const IMAGES = [
  { name: 'icon', sizePx: 1024, extent: 900, drawing: BACKGROUND + EMBLEM },
  { name: 'adaptive-background', sizePx: 432, extent: 1024, drawing: BACKGROUND },
  { name: 'adaptive-foreground', sizePx: 432, extent: 1440, drawing: EMBLEM },
  { name: 'adaptive-monochrome', sizePx: 432, extent: 1440, drawing: SILHOUETTE },
  {
    name: 'notification-icon',
    sizePx: 96,
    extent: 760,
    drawing: drawRingWithContact(318, 52, WHITE, WHITE) + drawBell(WHITE, 1.05),
  },
  { name: 'splash-light', sizePx: 720, extent: 1024, drawing: drawSplash('#1E6D54', '#D6F1E5') },
  { name: 'splash-dark', sizePx: 720, extent: 1024, drawing: drawSplash('#8FD5BA', '#1E3E32') },
];

async function renderAssets(): Promise<void> {
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
    for (const { name, sizePx, extent, drawing } of IMAGES) {
      const viewBox = `${-extent / 2} ${-extent / 2} ${extent} ${extent}`;
      await page.setContent(`<svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${drawing}</svg>`);
      await page
        .locator('svg')
        .screenshot({ path: path.join(__dirname, '../assets', `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderAssets();
