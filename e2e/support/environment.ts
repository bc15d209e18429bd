import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 5190);
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const PREVIEW_PORT = 8190;
/** Set E2E_APP_URL to test a running `expo start` instead of exporting the app. */
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${PREVIEW_PORT}`;

/** The address that the app calls; Chromium maps it to API_URL. */
export const APP_API_URL = 'http://localhost:5100';
/** Every request that the app makes to the API, for `page.route`. */
export const APP_API_REQUESTS = `${APP_API_URL}/**`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
databaseUrl.pathname = `/aangan_e2e_${API_PORT}`;
export const DATABASE_URL = databaseUrl.href;

export function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}
