// Checks everything about the phone builds that needs no SDK: TAP70_API_URL=https://… npm run bundle
import {mkdirSync, rmSync} from 'node:fs';

import {checkAutolinking} from './bundle/Autolinking.mts';
import {PLATFORMS, runCodegen} from './bundle/ReactNativeTools.mts';
import {buildReleaseBundle} from './bundle/ReleaseBundle.mts';

const OUTPUT_DIRECTORY = '.artifacts/bundle';

try {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

  for (const platform of PLATFORMS) {
    console.log(`Built ${buildReleaseBundle(platform, `${OUTPUT_DIRECTORY}/${platform}`)}`);
  }

  console.log(`${checkAutolinking()} native dependencies autolink on both platforms`);

  runCodegen(`${OUTPUT_DIRECTORY}/codegen`);
  console.log('Codegen succeeded for both platforms');
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
