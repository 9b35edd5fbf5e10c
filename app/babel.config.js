module.exports = {
  // React Native's own preset cannot compile zod.
  presets: [
    ['babel-preset-expo', {jsxImportSource: 'nativewind'}],
    'nativewind/babel',
  ],
};
