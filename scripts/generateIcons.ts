// Renders the app icons and the splash image to assets/images/.
import path from 'node:path';
import { chromium } from '@playwright/test';

import { getChromiumPath } from './chromiumPath';
import {
  BACKGROUND,
  DEFINITIONS,
  FOREGROUND,
  LOGO,
  MONOCHROME_LOGO,
} from './icons/artwork';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGE_SIZE_PX = 1_024;

// Margins are in artwork units. Android shows the central 72 dp of a 108 dp layer.
const ADAPTIVE_MARGIN = 25;
// Keeps the whole logo inside the 66 dp safe zone.
const MONOCHROME_MARGIN = 46;

const IMAGES = [
  { name: 'icon', content: BACKGROUND + FOREGROUND, margin: 0 },
  { name: 'adaptive-background', content: BACKGROUND, margin: ADAPTIVE_MARGIN },
  { name: 'adaptive-foreground', content: FOREGROUND, margin: ADAPTIVE_MARGIN },
  {
    name: 'adaptive-monochrome',
    content: MONOCHROME_LOGO,
    margin: MONOCHROME_MARGIN,
  },
  { name: 'splash', content: LOGO, margin: 0 },
];

function createSvg(content: string, margin: number): string {
  const size = 100 + 2 * margin;
  return `<svg viewBox="${-margin} ${-margin} ${size} ${size}"
    style="position: fixed; inset: 0">${DEFINITIONS}${content}</svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  const page = await browser.newPage({
    viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
  });
  for (const { name, content, margin } of IMAGES) {
    await page.setContent(createSvg(content, margin));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void generateIcons();
