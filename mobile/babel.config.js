module.exports = (api) => {
  api.cache(true);
  // Paper's plugin imports only the components in use.
  return { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
};
