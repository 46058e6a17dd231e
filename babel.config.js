const path = require('node:path');

const modules = path.join(__dirname, 'node_modules');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod re-exports namespaces, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Jest runs CommonJS, which has no import().
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
  overrides: [
    {
      // Short imports such as 'components' apply to our own source only.
      exclude: modules,
      plugins: [
        [
          'module-resolver',
          {
            root: [path.join(__dirname, 'src')],
            extensions: ['.ts', '.tsx', '.json'],
          },
        ],
      ],
    },
  ],
};
