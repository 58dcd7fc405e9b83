module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Jest has no import().
  env: { test: { plugins: ['dynamic-import-node'] } },
};
