import {readdirSync, readFileSync} from 'node:fs';

import {PLATFORMS, runReactNativeCli, type Platform} from './ReactNativeTools.mts';

type CliConfig = {dependencies: Record<string, {platforms: Record<Platform, object | null>}>};
type PackageManifest = {dependencies: Record<string, string>};

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(
    entryName => entryName === 'android' || entryName === 'ios' || entryName.endsWith('.podspec'),
  );
}

/** Throws unless each native dependency autolinks on both platforms. Returns their count. */
export function checkAutolinking(): number {
  const manifest = JSON.parse(readFileSync('package.json', 'utf8')) as PackageManifest;
  const config = JSON.parse(runReactNativeCli('config')) as CliConfig;
  const nativePackageNames = Object.keys(manifest.dependencies).filter(
    packageName => packageName !== 'react-native' && hasNativeCode(packageName),
  );

  const missingLinks = nativePackageNames.flatMap(packageName =>
    PLATFORMS.filter(platform => !config.dependencies[packageName]?.platforms[platform]).map(
      platform => `${packageName} (${platform})`,
    ),
  );
  if (missingLinks.length > 0) {
    throw new Error(`native dependencies do not autolink: ${missingLinks.join(', ')}`);
  }
  return nativePackageNames.length;
}
