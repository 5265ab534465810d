// Writes server/openapi.json from the server's handlers.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { DEVELOPMENT_SERVER_ARGUMENTS } from './environment';

const document = execFileSync('cargo', [...DEVELOPMENT_SERVER_ARGUMENTS, '--', '--print-openapi'], {
  stdio: ['ignore', 'pipe', 'inherit'],
  maxBuffer: Infinity,
});
writeFileSync('server/openapi.json', document);
