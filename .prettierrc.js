module.exports = {
  singleQuote: true,
  bracketSpacing: false,
  bracketSameLine: true,
  arrowParens: 'avoid',
  trailingComma: 'all',
};
