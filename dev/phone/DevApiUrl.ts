import {TurboModuleRegistry, type TurboModule} from 'react-native';

const DEV_API_PORT = 8000;

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

/** The development API runs on the computer whose Metro served this bundle. */
export function getDevApiUrl(): string {
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEV_API_PORT}`;
}
