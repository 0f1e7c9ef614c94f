module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Metro compiles import() itself; Jest does not.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
