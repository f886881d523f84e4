import { rm } from 'node:fs/promises';
import { RUN_DIRECTORY } from './environment';
import { runServerCommand } from './server';

export default async () => {
  await runServerCommand('python', '-m', 'dev', 'drop');
  await rm(RUN_DIRECTORY, { recursive: true, force: true });
};
