/** The default port of `npm run dev:server`. */
const SERVER_PORT = 8000;

/** The server runs on the computer that serves the bundle. `bundleHost` is that computer's `host` or `host:port`. */
export function getDevelopmentServerUrl(bundleHost: string): string {
  return process.env.EXPO_PUBLIC_API_URL || `http://${bundleHost.replace(/:\d+$/, '')}:${SERVER_PORT}`;
}
