import {spawnSync} from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Returns the standard output. On failure, throws with everything that the script printed. */
function runScript(scriptPath: string, options: string[]): string {
  const {status, stdout, stderr} = spawnSync(process.execPath, [scriptPath, ...options], {
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(`${stdout}${stderr}${scriptPath} exited with status ${status}`);
  }
  return stdout;
}

export function runReactNativeCli(command: string, ...options: string[]): string {
  return runScript('node_modules/react-native/cli.js', [command, ...options]);
}

/** Unlike `react-native codegen`, this script can be kept from writing into node_modules. */
export function runCodegen(outputDirectory: string): void {
  runScript('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${process.cwd()}`,
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
}
