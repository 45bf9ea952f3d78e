import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {relative} from 'node:path';

import {runReactNativeCli, type Platform} from './ReactNativeTools.mts';

const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\//;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {sources: string[]};
  const developmentPaths = sources
    .map(sourcePath => relative('.', sourcePath))
    .filter(sourcePath => DEVELOPMENT_PATH_PATTERN.test(sourcePath));
  if (developmentPaths.length > 0) {
    throw new Error(`${sourceMapPath} lists development sources: ${developmentPaths.join(', ')}`);
  }
}

/** Bundles and compiles index.js as the native release builds do. Returns the bytecode's path. */
export function buildReleaseBundle(platform: Platform, outputDirectory: string): string {
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  mkdirSync(outputDirectory);

  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  );
  assertNoDevelopmentSources(sourceMapPath);
  execFileSync(HERMESC_PATH, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}
