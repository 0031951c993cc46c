import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

export const BLANK_PAGE_PATH = '/blank';

const DEV_DIRECTORY = path.join(__dirname, '../../dev');
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
};

interface Resource {
  status: number;
  contentType: string;
  body: Buffer;
}

type ResourceReader = (url: URL) => Promise<Resource>;

export interface AppServer {
  origin: string;
  close(): void;
}

function exportWebBuild(): ResourceReader {
  execSync('npx expo export --platform web --output-dir dist', { cwd: DEV_DIRECTORY, stdio: 'inherit' });
  return async ({ pathname }) => {
    const filePath = path.join(DEV_DIRECTORY, 'dist', pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    return { status: 200, contentType, body: await readFile(filePath) };
  };
}

/** Fetches each URL once, so that a run sees one version of the code while the source is being edited. */
function createCachingProxy(devServerUrl: string): ResourceReader {
  const resources = new Map<string, Promise<Resource>>();

  async function fetchResource(urlPath: string): Promise<Resource> {
    const response = await fetch(new URL(urlPath, devServerUrl));
    const body = Buffer.from(await response.arrayBuffer());
    if (response.status >= 500) console.error(`${urlPath} failed to build: ${body.toString().slice(0, 1500)}`);
    return { status: response.status, contentType: response.headers.get('content-type') ?? 'text/plain', body };
  }

  return ({ pathname, search }) => {
    const urlPath = pathname === '/' ? pathname : pathname + search;
    const resource = resources.get(urlPath) ?? fetchResource(urlPath);
    resources.set(urlPath, resource);
    return resource;
  };
}

/** Serves the dev entry on a free loopback port: a new static export, or the dev server at AVISO_APP_URL. */
export async function startAppServer(): Promise<AppServer> {
  const devServerUrl = process.env.AVISO_APP_URL;
  const readResource = devServerUrl ? createCachingProxy(devServerUrl) : exportWebBuild();
  const server = createServer((request, response) => {
    if (request.url === BLANK_PAGE_PATH) return void response.writeHead(200, { 'content-type': 'text/html' }).end();
    // The origin lasts for one run. A cached bundle also lets Chromium reuse its compiled code.
    response.setHeader('cache-control', 'max-age=86400');
    readResource(new URL(request.url ?? '/', 'http://localhost')).then(
      ({ status, contentType, body }) => response.writeHead(status, { 'content-type': contentType }).end(body),
      (error) => {
        console.error(`Cannot serve ${request.url} from ${devServerUrl ?? 'the export'}: ${error}`);
        response.writeHead(404).end();
      },
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
