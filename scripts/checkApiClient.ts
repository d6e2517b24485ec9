/** Fails when services/api/ differs from what server/openapi.json generates. */
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';

// Inside the project, so that the generator reads the same tsconfig.json as for services/api/.
const OUTPUT_DIRECTORY = 'dist/api';

try {
  execFileSync('openapi-ts', ['--silent', '--output', OUTPUT_DIRECTORY], { stdio: 'inherit' });
  execFileSync('git', ['diff', '--no-index', '--stat', 'services/api', OUTPUT_DIRECTORY], {
    stdio: 'inherit',
  });
} catch {
  console.error('services/api/ is stale. Run "npm run generate:api".');
  process.exitCode = 1;
} finally {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
}
