import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { RUN_DIRECTORY } from './environment';
import { SERVER_COMMAND_OPTIONS } from './server';

/** Synchronous, because it runs in the process's `exit` event. */
export const removeRunData = () => {
  spawnSync('.venv/bin/python', ['-m', 'dev', 'drop'], SERVER_COMMAND_OPTIONS);
  rmSync(RUN_DIRECTORY, { recursive: true, force: true });
};
