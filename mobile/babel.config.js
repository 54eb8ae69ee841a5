const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod's modules use `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module:react-native-dotenv',
      { path: path.join(__dirname, '../.env'), allowlist: ['APP_SERVER_URL'] },
    ],
    'react-native-worklets/plugin',
  ],
};
