/**
 * Exports the production bundles for iOS and Android and fails if they contain a development or
 * test file. Also bundles the dev entry for a phone, which catches browser-only imports.
 */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { MOBILE_DIRECTORY, runTool } from './runTool';

type Platform = 'ios' | 'android';

const PLATFORMS: Platform[] = ['ios', 'android'];
const APP_SOURCE_PATTERN = /(^|\/)mobile\/src\/App\.tsx$/;
const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)mobile\/(dev|test)\//;

function exportBundles(
  projectDirectory: string,
  platforms: Platform[],
  outputDirectory: string
): void {
  const platformOptions = platforms.flatMap((platform) => ['--platform', platform]);
  // Hermes has no compiler for Linux on Arm.
  const bytecodeOptions =
    os.platform() === 'linux' && os.arch() === 'arm64' ? ['--no-bytecode'] : [];
  const options = [
    ...platformOptions,
    ...bytecodeOptions,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  runTool('expo', ['export', ...options], projectDirectory);
}

function listBundledSources(outputDirectory: string, platform: Platform): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        JSON.parse(fs.readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources
    );
}

function checkProductionSources(platform: Platform, sources: string[]): void {
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map does not list mobile/src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} production bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`passed: ${platform} production bundle, ${sources.length} modules`);
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'brickorbit-bundles-'));
try {
  const productionDirectory = path.join(temporaryDirectory, 'production');
  exportBundles(MOBILE_DIRECTORY, PLATFORMS, productionDirectory);
  for (const platform of PLATFORMS) {
    checkProductionSources(platform, listBundledSources(productionDirectory, platform));
  }
  exportBundles(path.join(MOBILE_DIRECTORY, 'dev'), ['ios'], path.join(temporaryDirectory, 'dev'));
  console.log('passed: ios bundle of the dev entry');
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
