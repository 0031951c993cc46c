// Usage: npm run screenshots -- [--only REGEX] [--languages en,fr,es] [--themes green-light,green-dark]
//                               [--widths 390,320] [--height 1600] [--font-scale 2] [--pixel-ratio 2] [--axe]
// --only is matched against "<area>/<scene>". Writes screenshots/<area>/, with contact sheets.
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { findFiles } from '../scripts/findFiles';
import { closeEnvironment } from './support/environment';
import { findAccessibilityViolations } from './support/findAccessibilityViolations';
import { findClippedText } from './support/findClippedText';
import { openApp, type AppDriver, type OpenAppOptions } from './support/openApp';
import type { Scene } from './support/Scene';
import { SCREENSHOT_DIRECTORY } from './support/screenshotDirectory';
import { writeContactSheets } from './support/writeContactSheets';

const SCENE_FILE_SUFFIX = '.scenes.ts';

const { values: flags } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    languages: { type: 'string', default: 'en' },
    themes: { type: 'string', default: 'green-light,green-dark' },
    widths: { type: 'string', default: '390' },
    height: { type: 'string' },
    'font-scale': { type: 'string', default: '1' },
    'pixel-ratio': { type: 'string', default: '1' },
    axe: { type: 'boolean', default: false },
  },
});
const pixelRatio = Number(flags['pixel-ratio']);
const loadModule = createRequire(__filename);
const reportedConsoleErrors = new Set<string>();

/** Returns the options of each requested combination, keyed by the name of its screenshot. */
function listVariants(scene: Scene): Map<string, OpenAppOptions> {
  const variants = new Map<string, OpenAppOptions>();
  for (const language of flags.languages.split(',') as OpenAppOptions['language'][]) {
    for (const width of flags.widths.split(',').map(Number)) {
      for (const themeId of flags.themes.split(',') as OpenAppOptions['themeId'][]) {
        const height = flags.height ? Number(flags.height) : undefined;
        const fontScale = Number(flags['font-scale']);
        const options = {
          language,
          themeId,
          width,
          height,
          fontScale,
          pixelRatio,
          reducesMotion: true,
          ...scene.options,
        };
        const fontSuffix = options.fontScale === 1 ? '' : `-text${options.fontScale * 100}`;
        variants.set(`${scene.name}.${options.language}-${options.themeId}-${options.width}${fontSuffix}`, options);
      }
    }
  }
  return variants;
}

async function reportFindings(app: AppDriver): Promise<void> {
  for (const finding of await findClippedText(app.page)) console.log(`  text ${finding}`);
  for (const violation of flags.axe ? await findAccessibilityViolations(app.page) : []) {
    console.log(`  AXE ${violation}`);
    process.exitCode = 1;
  }
  for (const message of app.consoleErrors) {
    if (!reportedConsoleErrors.has(message))
      console.log(`  console.error: ${message.replace(/\s+/g, ' ').slice(0, 300)}`);
    reportedConsoleErrors.add(message);
  }
}

async function captureScene(scene: Scene, options: OpenAppOptions, screenshotPath: string): Promise<void> {
  const app = await openApp(options);
  try {
    await scene.steps?.(app);
    // Leaves no hover state, which a phone does not have.
    await app.page.mouse.move(0, 0);
    await app.waitUntilSettled();
    await app.page.screenshot({ path: screenshotPath });
    await reportFindings(app);
  } catch (error) {
    const failurePath = path.join(SCREENSHOT_DIRECTORY, 'failures', path.basename(screenshotPath));
    await app.page.screenshot({ path: failurePath });
    console.error(`  The screen at the failure: ${failurePath}`);
    throw error;
  } finally {
    await app.close();
  }
}

/** Returns the number of scenes in `sceneFilePath` that match --only. */
async function captureArea(sceneFilePath: string): Promise<number> {
  const area = path.basename(sceneFilePath, SCENE_FILE_SUFFIX);
  const directory = path.join(SCREENSHOT_DIRECTORY, area);
  const allScenes: Scene[] = loadModule(sceneFilePath).scenes;
  const scenes = allScenes.filter(({ name }) => new RegExp(flags.only).test(`${area}/${name}`));
  const screenshotPaths: string[] = [];

  for (const scene of scenes) {
    try {
      for (const [name, options] of listVariants(scene)) {
        console.log(`${area}/${name}`);
        const screenshotPath = path.join(directory, `${name}.png`);
        await captureScene(scene, options, screenshotPath);
        screenshotPaths.push(screenshotPath);
      }
    } catch (error) {
      console.error(`  FAILED ${String(error).slice(0, 1200)}`);
      process.exitCode = 1;
    }
  }

  if (screenshotPaths.length > 0) {
    console.log(`Contact sheets:\n${(await writeContactSheets(directory, screenshotPaths, pixelRatio)).join('\n')}`);
  }
  return scenes.length;
}

async function captureAllAreas(): Promise<void> {
  let sceneCount = 0;
  for (const filePath of findFiles(path.join(__dirname, 'scenes'), SCENE_FILE_SUFFIX)) {
    sceneCount += await captureArea(filePath);
  }
  if (sceneCount === 0) throw new Error(`No scene matches --only ${flags.only}`);
}

captureAllAreas().finally(closeEnvironment);
