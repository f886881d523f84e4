import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY, SERVER_ENVIRONMENT } from './environment';

export const SERVER_COMMAND_OPTIONS = {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, ...SERVER_ENVIRONMENT },
};

/** Runs a program of server/.venv/bin against this run's database. */
export const runServerCommand = (program: string, ...parameters: string[]) =>
  promisify(execFile)(
    `.venv/bin/${program}`,
    parameters,
    SERVER_COMMAND_OPTIONS,
  );
