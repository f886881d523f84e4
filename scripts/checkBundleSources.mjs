// Fails when a production bundle holds development code. Usage: checkBundleSources.mjs SOURCE_MAP
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

const { sources } = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const paths = sources.map(source => relative('.', source));

assert.ok(paths.includes('App.tsx'), 'The source map does not list App.tsx.');
assert.deepEqual(
  paths.filter(path => /^(dev|e2e|tests)\//.test(path)),
  [],
  'The production bundle contains development files.',
);
