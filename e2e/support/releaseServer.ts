// Runs `dinkline-server`, the binary that ships, in place of the development server.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { test as baseTest } from '@playwright/test';

import { E2E_API_PORT, E2E_DATABASE_URL } from './environment';
import { MailServer } from './mailServer';

const BUILD_TIMEOUT_MS = 15 * 60 * 1000;
const CARGO_ARGUMENTS = [
  'run',
  '--quiet',
  '--manifest-path=server/Cargo.toml',
  '--bin=dinkline-server',
];

interface WorkerFixtures {
  mailServer: MailServer;
  /** The release server's host and port. */
  serverAddress: string;
}

/** Returns the URL of the new database. */
function createEmptyDatabase(): string {
  const url = new URL(E2E_DATABASE_URL);
  url.pathname += '_release';
  const name = url.pathname.slice(1);
  execFileSync('psql', [
    `--dbname=${E2E_DATABASE_URL}`,
    `--command=DROP DATABASE IF EXISTS "${name}" WITH (FORCE)`,
    `--command=CREATE DATABASE "${name}"`,
  ]);
  return url.href;
}

function spawnServer(smtpUrl: string) {
  // Flags, because SQLx reads an exported DATABASE_URL when it compiles.
  const serverArguments = [
    `--database-url=${createEmptyDatabase()}`,
    `--smtp-url=${smtpUrl}`,
    '--mail-from=Dinkline <hello@example.com>',
    '--host=127.0.0.1',
    '--port=0',
    '--log-filter=warn,dinkline_server::server=info',
  ];
  return spawn('cargo', [...CARGO_ARGUMENTS, '--', ...serverArguments], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function readListeningAddress(log: Readable): Promise<string> {
  for await (const line of createInterface(log)) {
    const { fields } = JSON.parse(line) as { fields: { message: string; address: string } };
    if (fields.message === 'listening') return fields.address;
  }
  throw new Error('dinkline-server exited before it listened');
}

export const test = baseTest.extend<object, WorkerFixtures>({
  mailServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
    async ({}, runTests) => {
      const mailServer = new MailServer();
      await mailServer.start();
      await runTests(mailServer);
      await mailServer.stop();
    },
    { scope: 'worker' },
  ],

  serverAddress: [
    async ({ mailServer }, runTests) => {
      const server = spawnServer(mailServer.getUrl());
      const exit = once(server, 'exit');
      const address = await readListeningAddress(server.stdout);
      server.stdout.pipe(process.stdout);
      await runTests(address);
      server.kill();
      await exit;
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],

  launchOptions: [
    ({ launchOptions, serverAddress }, runTests) =>
      runTests({
        ...launchOptions,
        args: [
          ...(launchOptions.args ?? []),
          // The preview is built with the development server's port.
          `--host-resolver-rules=MAP localhost:${E2E_API_PORT} ${serverAddress}`,
        ],
      }),
    { scope: 'worker' },
  ],
});
