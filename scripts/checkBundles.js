// Exports the iOS and Android bundles from the production entry, and checks through their source
// maps and asset lists that they hold no development code and only the fonts in use.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile');
const PLATFORMS = ['ios', 'android'];
// Four weights of Figtree, and Ionicons.
const EXPECTED_FONT_COUNT = 5;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dwindle-bundles-'));

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function exportBundles() {
  const args = ['expo', 'export', '--source-maps', '--output-dir', outputDirectory];
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  execFileSync('npx', args, { cwd: APP_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });
}

function checkBundle(platform) {
  const { bundle, assets } = readOutputJson('metadata.json').fileMetadata[platform];
  const { sources } = readOutputJson(`${bundle}.map`);
  const projectSources = sources.filter(source => !source.includes('node_modules/'));

  assert.ok(
    projectSources.some(source => source.endsWith('apps/mobile/src/index.js')),
    `The ${platform} bundle does not contain the production entry.`
  );
  assert.deepEqual(
    projectSources.filter(source => /\/(dev|test)\//.test(source)),
    []
  );
  assert.equal(assets.filter(asset => asset.ext === 'ttf').length, EXPECTED_FONT_COUNT);

  const sizeMb = statSync(path.join(outputDirectory, bundle)).size / 1e6;
  console.log(
    `${platform}: ${sizeMb.toFixed(1)} MB, ${projectSources.length} project modules, none from dev/ or test/`
  );
}

try {
  exportBundles();
  PLATFORMS.forEach(checkBundle);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
