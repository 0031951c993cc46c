import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { getEnvironment } from './environment';

const SCREENSHOTS_PER_SHEET = 5;
const SHEET_STYLE = `
  body { display: flex; gap: 16px; width: max-content; margin: 0; padding: 16px; background: #d9d6d0; }
  figure { width: min-content; margin: 0; font: 600 14px sans-serif; color: #222; }
  img { display: block; margin-bottom: 8px; border-radius: 28px; }`;

function formatFigure(screenshotPath: string, pixelRatio: number): string {
  const source = `data:image/png;base64,${readFileSync(screenshotPath, 'base64')}`;
  return `<figure><img srcset="${source} ${pixelRatio}x">${path.basename(screenshotPath, '.png')}</figure>`;
}

/** Replaces the sheet-N.png files in `directory` with `screenshotPaths` side by side, and returns their paths. */
export async function writeContactSheets(
  directory: string,
  screenshotPaths: string[],
  pixelRatio: number,
): Promise<string[]> {
  for (const name of readdirSync(directory)) {
    if (/^sheet-\d+\.png$/.test(name)) rmSync(path.join(directory, name));
  }

  const { browser } = await getEnvironment();
  const page = await browser.newPage({ deviceScaleFactor: pixelRatio });
  const sheetPaths: string[] = [];
  for (let start = 0; start < screenshotPaths.length; start += SCREENSHOTS_PER_SHEET) {
    const figures = screenshotPaths
      .slice(start, start + SCREENSHOTS_PER_SHEET)
      .map((file) => formatFigure(file, pixelRatio));
    await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`);
    const sheetPath = path.join(directory, `sheet-${sheetPaths.length + 1}.png`);
    await page.locator('body').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
