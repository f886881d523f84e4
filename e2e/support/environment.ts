import getPort from 'get-port';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// Playwright loads this module again in each worker, which inherits the first load's variables.
const allocatePort = async (variableName: string): Promise<string> =>
  (process.env[variableName] ??= String(await getPort({ host: '127.0.0.1' })));

export const IS_MAIN_PROCESS = process.env.E2E_RUN_ID === undefined;
const runId = (process.env.E2E_RUN_ID ??= randomUUID().slice(0, 8));

export const API_PORT = await allocatePort('E2E_API_PORT');
export const PREVIEW_PORT = await allocatePort('E2E_PREVIEW_PORT');
export const SMTP_PORT = await allocatePort('E2E_SMTP_PORT');
export const MAIL_PORT = await allocatePort('E2E_MAIL_PORT');

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const MAIL_URL = `http://127.0.0.1:${MAIL_PORT}`;

export const PROJECT_DIRECTORY = fileURLToPath(
  new URL('../..', import.meta.url),
);
export const SERVER_DIRECTORY = join(PROJECT_DIRECTORY, 'server');
export const RUN_DIRECTORY = join(tmpdir(), `waxfolio-e2e-${runId}`);

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432',
);
databaseUrl.pathname = `waxfolio_e2e_${runId}`;

/** A database and a media directory of this run's own, so that runs can overlap. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  MEDIA_DIRECTORY: join(RUN_DIRECTORY, 'media'),
  SMTP_PORT,
  SCAN_WORKER_COUNT: '1',
};
