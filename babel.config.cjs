const path = require('node:path');

const SERVER_ADDRESS_FILE = path.join(__dirname, 'src/native/serverUrl.ts');

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // .env can hold the server's secrets, and this plugin inlines any `process.env.NAME`
      // whatever its allowlist says. So it sees one file only.
      test: file => file === SERVER_ADDRESS_FILE,
      plugins: [
        [
          'module:react-native-dotenv',
          {
            path: path.join(__dirname, '.env'),
            allowlist: ['PLINTHBOOK_SERVER_URL'],
            quiet: true,
          },
        ],
      ],
    },
  ],
};
