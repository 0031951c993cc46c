import type { AppDriver, OpenAppOptions } from './openApp';

/** One state of one screen. A file in e2e/scenes/ exports `scenes: Scene[]`. */
export interface Scene {
  /** In kebab case. The screenshot is named after the file's area, then this name. */
  name: string;
  /** The command line sets the language, theme, width and font scale, unless the scene does. */
  options?: OpenAppOptions;
  /** Brings the newly opened app into the state to capture. */
  steps?: (app: AppDriver) => Promise<unknown>;
}
