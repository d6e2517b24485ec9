import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Starts a server of the test's own, whose log and database the test can read. */
export async function startServerProcess(port: number) {
  const directory = mkdtempSync(path.join(tmpdir(), 'doseleaf-'));
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'scripts/runPython.ts', '-m', 'dev.main'],
    {
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: String(port),
        DATABASE_URL: `sqlite:///${path.join(directory, 'server.sqlite3')}`,
      },
    },
  );
  const closed = once(child, 'close');
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (log += chunk));

  const getIsReady = () =>
    fetch(`http://127.0.0.1:${port}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(getIsReady, { timeout: 60_000 }).toBe(true);
  // Start-up lines name the address that the server listens on, which is also the client's.
  log = '';

  return {
    getLog: () => log,
    /** The bytes of the database and its journal, as text. */
    readDatabaseFiles: () =>
      readdirSync(directory)
        .map((fileName) => readFileSync(path.join(directory, fileName), 'latin1'))
        .join(''),
    async stop() {
      child.kill();
      await closed;
      rmSync(directory, { recursive: true });
    },
  };
}
