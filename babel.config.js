module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    // Only this one setting may reach a phone; the same file can hold the server's secrets.
    ['module:react-native-dotenv', { allowlist: ['PLINTHBOOK_SERVER_URL'] }],
  ],
};
