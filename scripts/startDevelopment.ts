// Starts the development server and then Expo. When either one stops, the other stops too.
// With --device, Expo serves the release entry to a development build instead of dev/.
import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { API_PORT, DEVELOPMENT_SERVER_ARGUMENTS, PREVIEW_PORT } from './environment';

const HEALTH_POLL_INTERVAL_MS = 300;

const children: ChildProcess[] = [];

function stopAndExit(exitCode: number): never {
  children.forEach((child) => child.kill());
  process.exit(exitCode);
}

function startProcess(command: string, commandArguments: string[], env: object = {}): void {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  child.on('exit', (exitCode) => stopAndExit(exitCode ?? 0));
  child.on('error', (error) => {
    console.error(`Cannot start ${command}: ${error.message}`);
    stopAndExit(1);
  });
  children.push(child);
}

async function isServerHealthy(): Promise<boolean> {
  const response = await fetch(`http://127.0.0.1:${API_PORT}/health`).catch(() => null);
  return response?.ok ?? false;
}

function getLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((info) => info?.family === 'IPv4' && !info.internal)?.address ?? 'localhost'
  );
}

function startExpo(expoArguments: string[], env: object): void {
  startProcess('expo', ['start', ...expoArguments, '--port', String(PREVIEW_PORT)], env);
}

async function main(): Promise<void> {
  process.on('SIGINT', () => stopAndExit(0));
  process.on('SIGTERM', () => stopAndExit(0));

  startProcess('cargo', DEVELOPMENT_SERVER_ARGUMENTS);
  while (!(await isServerHealthy())) {
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  const address = getLocalNetworkAddress();
  if (process.argv.includes('--device')) {
    console.log('\nOpen the development build on a phone on this network and scan the QR code.\n');
    startExpo(['--dev-client'], { API_BASE_URL: `http://${address}:${API_PORT}` });
  } else {
    console.log(`\nPhone:   open exp://${address}:${PREVIEW_PORT} in Expo Go, on this network`);
    console.log(`Preview: http://localhost:${PREVIEW_PORT}\n`);
    startExpo(['dev', '--go'], { EXPO_PUBLIC_API_PORT: String(API_PORT) });
  }
}

void main();
