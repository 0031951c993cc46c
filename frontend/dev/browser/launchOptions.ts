import type { ScenarioOptions } from '../scenarioOptions';

const QUERY_PARAMETER = 'launch';

export interface LaunchOptions {
  /** Seeds an empty browser profile. It is ignored once the profile holds data, so a reload keeps all state. */
  scenario?: ScenarioOptions;
  /** The system text size; 2 is 200%. */
  fontScale?: number;
  /** Reserves room for a phone's status bar and home indicator. */
  hasSafeAreaInsets?: boolean;
  /** Uses the browser's file input and downloads in place of the scripted fakes. */
  usesBrowserServices?: boolean;
}

/** Returns the URL path of a page that shows only the app. */
export function formatLaunchPath(options: LaunchOptions): string {
  return `/?${new URLSearchParams({ [QUERY_PARAMETER]: JSON.stringify(options) })}`;
}

/** Returns null when `search`, a URL's query string, has no launch options. */
export function parseLaunchOptions(search: string): LaunchOptions | null {
  return JSON.parse(new URLSearchParams(search).get(QUERY_PARAMETER) ?? 'null');
}
