import { defineConfig, devices } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import { APP_PORT, RECALL_OUTAGE_SERVER_PORT, SERVER_PORT } from './e2e/support/ports';

/** Set to the address of a running `npm run dev:app` to skip the web export. */
const runningAppUrl = process.env.E2E_APP_URL;

const SCREENSHOT_VARIANTS = {
  'light-390': { viewport: { width: 390, height: 844 } },
  'dark-390': { viewport: { width: 390, height: 844 }, colorScheme: 'dark' },
  'light-320': { viewport: { width: 320, height: 640 } },
  'dark-320': { viewport: { width: 320, height: 640 }, colorScheme: 'dark' },
  'largest-text-320': { viewport: { width: 320, height: 640 }, hasLargestText: true },
} as const;

function createServer(port: number, env: Record<string, string> = {}) {
  return {
    command: 'npm run -s dev:server',
    url: `http://127.0.0.1:${port}/health`,
    env: {
      HOST: '127.0.0.1',
      PORT: String(port),
      DATABASE_URL: 'sqlite://',
      RATE_LIMIT_PER_MINUTE: '100000',
      ...env,
    },
    stderr: 'ignore' as const,
  };
}

const appServer = {
  cwd: 'dev',
  command: `expo export --platform web && serve dist --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT}`,
  url: `http://127.0.0.1:${APP_PORT}`,
  env: { NO_UPDATE_CHECK: '1' },
  timeout: 600_000,
};

export default defineConfig<{ hasLargestText: boolean }>({
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...devices['Pixel 7'],
    baseURL: runningAppUrl ?? appServer.url,
    deviceScaleFactor: 1.5,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-first-run',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      use,
    })),
  ],
  webServer: [
    createServer(SERVER_PORT),
    createServer(RECALL_OUTAGE_SERVER_PORT, { PROVIDER_STUB_UNREACHABLE: 'recalls' }),
    ...(runningAppUrl ? [] : [appServer]),
  ],
});
