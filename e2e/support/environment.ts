import { API_PORT, DATABASE_URL, PREVIEW_PORT } from '../../scripts/environment';

// The tests have their own ports and database, so they can run beside `npm run dev`.
export const E2E_API_PORT = API_PORT + 1;
export const E2E_PREVIEW_PORT = PREVIEW_PORT + 1;
export const E2E_DATABASE_URL = DATABASE_URL.replace(/(\?|$)/, '_e2e$1');

// The screen catalogue has a second server, with the demo data.
export const DEMO_API_PORT = API_PORT + 2;
export const DEMO_DATABASE_URL = DATABASE_URL.replace(/(\?|$)/, '_catalogue$1');

export const DEMO_API_URL = `http://localhost:${DEMO_API_PORT}`;
export const API_URL = `http://localhost:${E2E_API_PORT}`;
export const PREVIEW_URL = `http://localhost:${E2E_PREVIEW_PORT}`;
