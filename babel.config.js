const { BUNDLED_SETTINGS, assertReleaseSettings } = require('./scripts/native/buildSettings');

module.exports = (api) => {
  if (api.env('production')) assertReleaseSettings(process.env);
  const inlineSettings = ['transform-inline-environment-variables', { include: BUNDLED_SETTINGS }];
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // Tests choose their settings as they run.
      ...(api.env('test') ? [] : [inlineSettings]),
      // zod uses `export * as`, which the preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
