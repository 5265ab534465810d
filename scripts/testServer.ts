// Runs the server's tests. They create their own databases through the one at DATABASE_URL.
import { spawnSync } from 'node:child_process';

import {
  DATABASE_URL,
  DEVELOPMENT_SERVER_ARGUMENTS,
  SERVER_MANIFEST_ARGUMENTS,
} from './environment';

function runCargo(cargoArguments: string[]): void {
  const { status, error } = spawnSync('cargo', cargoArguments, {
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL },
  });
  if (error) {
    console.error(`Cannot start cargo: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

runCargo([...DEVELOPMENT_SERVER_ARGUMENTS, '--', '--prepare-database']);
runCargo(['test', ...SERVER_MANIFEST_ARGUMENTS, '--workspace']);
