export const API_PORT = Number(process.env.PORT ?? 4000);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres:///dinkline_dev';

export const DEVELOPMENT_SERVER_ARGUMENTS = [
  'run',
  '--manifest-path',
  'server/Cargo.toml',
  '--bin',
  'dinkline-dev',
];
