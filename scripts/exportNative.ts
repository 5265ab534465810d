// Exports the release entry for iOS and Android, and checks what each bundle contains.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|e2e)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8')) as T;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const modulePaths = sources.map((source) => source.replace(process.cwd(), ''));
  // Proves that the paths have the form that DEVELOPMENT_MODULE_PATTERN expects.
  assert(
    modulePaths.some((modulePath) => /^\/?src\/App\.tsx$/.test(modulePath)),
    `the ${platform} source map does not list src/App.tsx`,
  );
  assert.deepEqual(
    modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    [],
    `the ${platform} bundle contains development modules`,
  );

  const { size } = statSync(bundlePath);
  assert(
    size < MAX_BUNDLE_BYTES,
    `the ${platform} bundle has ${size} bytes, over ${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}

execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: 'inherit',
  // app.config.ts requires an address, but only a native build embeds it.
  env: { ...process.env, API_BASE_URL: 'https://api.example.com' },
});

const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
}
