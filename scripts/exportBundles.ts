// Exports the production bundles to dist/bundles, and fails if one contains development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources } from './findDevelopmentSources';

const OUTPUT_DIRECTORY = 'dist/bundles';

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
if (!hasHermesCompiler) exportArguments.push('--no-bytecode');

execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

for (const platform of ['ios', 'android']) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapFileName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (mapFileName === undefined) throw new Error(`${directory} contains no source map.`);

  const mapPath = path.join(directory, mapFileName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB, ${sources.length} production modules`);
}
