import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expoCli';

const OUTPUT_DIRECTORY = 'build/release';
const MAX_BYTECODE_MEGABYTES = 5.6;

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `No .hbc bundle in ${directory}`);
  const bundlePath = path.join(directory, bundleName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  assert(
    projectSources.some((source) => source.endsWith('src/registerApp.tsx')),
    `${bundlePath} lacks the app's source`,
  );
  const devSources = projectSources.filter((source) => /(^|\/)(dev|tests)\/|\.test\./.test(source));
  assert.deepEqual(devSources, [], `${bundlePath} contains development sources`);

  const megabytes = statSync(bundlePath).size / 1_000_000;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode, no development sources`);
  assert(megabytes <= MAX_BYTECODE_MEGABYTES, `${bundlePath} exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
}

runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
checkBundle('android');
checkBundle('ios');
