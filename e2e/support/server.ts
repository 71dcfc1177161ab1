import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Serves dist/ until this process ends, for scripts that run outside Playwright's own runner. */
export async function serveBuild() {
  const server = spawn(process.execPath, ['scripts/serveBuild.mjs'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.on('exit', () => server.kill());
  await once(server.stdout, 'data');
}
