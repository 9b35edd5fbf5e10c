module.exports = {
  // React Native's own preset cannot compile zod.
  presets: [
    ['babel-preset-expo', {jsxImportSource: 'nativewind'}],
    'nativewind/babel',
  ],
  // It compiles what is marked 'use memo', as dev/viteConfig.ts does for the browser.
  plugins: [['babel-plugin-react-compiler', {compilationMode: 'annotation'}]],
};
