import type { Browser } from 'playwright-core';
import { startAppServer, type AppServer } from './appServer';
import { launchBrowser } from './browser';

interface Environment {
  server: AppServer;
  browser: Browser;
}

let environment: Promise<Environment> | undefined;

async function startEnvironment(): Promise<Environment> {
  const browser = await launchBrowser();
  try {
    return { browser, server: await startAppServer() };
  } catch (error) {
    await browser.close();
    throw error;
  }
}

/** Starts the process's one browser and app server on the first call. */
export function getEnvironment(): Promise<Environment> {
  environment ??= startEnvironment();
  return environment;
}

export async function closeEnvironment(): Promise<void> {
  const started = await environment;
  await started?.browser.close();
  started?.server.close();
}
