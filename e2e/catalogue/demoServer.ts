import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { DEVELOPMENT_SERVER_ARGUMENTS } from '../../scripts/environment';
import { DEMO_API_PORT, DEMO_DATABASE_URL } from '../support/environment';

/** Tuesday, 10:00 AM in Chicago. The demo data is relative to this instant. */
const DEMO_TIME = '2027-06-01T10:00:00-05:00';

/** Starts a server with fresh demo data and a frozen clock. Returns the function that stops it. */
export async function startDemoServer(): Promise<() => Promise<void>> {
  const serverArguments = [
    ...DEVELOPMENT_SERVER_ARGUMENTS,
    '--quiet',
    '--',
    `--database-url=${DEMO_DATABASE_URL}`,
    `--port=${DEMO_API_PORT}`,
    `--frozen-time=${DEMO_TIME}`,
    '--reset-database',
  ];
  const server = spawn('cargo', serverArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(server, 'exit');

  await new Promise<void>((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => {
      if (line.startsWith('API listening')) resolve();
    });
    exit.then(([code]) => reject(new Error(`The demo server exited with code ${code}`)), reject);
  });
  return async () => {
    server.kill();
    await exit;
  };
}
