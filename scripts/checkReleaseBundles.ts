/** Exports both release bundles and fails when a source map names development or test code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/release';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(?:dev|test|e2e|benchmarks|evaluation|scripts)\//;
/** Proves that the map's paths have the form that the pattern expects. */
const EXPECTED_SOURCE = '/startup/startApp.tsx';

function readSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

execFileSync(
  'expo',
  [
    'export',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_SERVER_URL: 'https://doseleaf.example', ...process.env },
  },
);

for (const platform of PLATFORMS) {
  const sources = readSources(platform);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (!sources.includes(EXPECTED_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${EXPECTED_SOURCE}`);
  }
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development or test code`);
}
