// Exports the release entry for iOS and Android, and fails when it contains development code or exceeds the size limit.
import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFiles } from './findFiles';

const APP_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE = /(^|\/)frontend\/(dev|__tests__|e2e|benchmarks|scripts)\//;

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkSize(bytecodePath: string): void {
  const { size } = statSync(bytecodePath);
  const summary = `${path.relative(OUTPUT_DIRECTORY, bytecodePath)}: ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`;
  if (size > MAX_BYTECODE_BYTES) reportFailure(summary);
  else console.log(summary);
}

function checkSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  if (!sources.some((source) => source.endsWith('frontend/index.tsx'))) {
    reportFailure(`${sourceMapPath} does not list frontend/index.tsx, so its paths cannot be checked`);
  }
  for (const source of sources.filter((candidate) => DEVELOPMENT_SOURCE.test(candidate))) {
    reportFailure(`The release bundle contains the development module ${source}`);
  }
}

function exportRelease(): void {
  // Metro's cache in TMPDIR is shared by all checkouts, and holds the absolute path of each DOM component.
  const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'aviso-release-'));
  try {
    // One platform at a time, as a native build does. Concurrent exports share module IDs, which makes the size vary.
    for (const platform of PLATFORMS) {
      execSync(`npx expo export --platform ${platform} --source-maps --output-dir dist/${platform}`, {
        cwd: APP_DIRECTORY,
        env: { ...process.env, TMPDIR: cacheDirectory },
        stdio: 'inherit',
      });
    }
  } finally {
    rmSync(cacheDirectory, { recursive: true });
  }
}

exportRelease();
for (const platform of PLATFORMS) {
  for (const bytecodePath of findFiles(path.join(OUTPUT_DIRECTORY, platform, '_expo/static/js'), '.hbc')) {
    checkSize(bytecodePath);
    checkSources(`${bytecodePath}.map`);
  }
}
