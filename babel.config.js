const API_URL_MODULE = /App[\\/]Config[\\/]ApiUrl\.ts$/;

function assertHttpsApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(`TAP70_API_URL must be an https URL for a release bundle, got "${apiUrl}"`);
  }
}

module.exports = api => {
  // Metro transforms a release bundle in the `production` environment.
  if (api.env('production')) {
    assertHttpsApiUrl(process.env.TAP70_API_URL ?? '');
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the preset leaves untransformed.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
    overrides: [
      {
        // The plugin inlines every `process.env` access, so it runs on this one module only.
        test: fileName => API_URL_MODULE.test(fileName ?? ''),
        plugins: ['transform-inline-environment-variables'],
      },
    ],
  };
};
