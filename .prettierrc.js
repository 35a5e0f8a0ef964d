module.exports = {
  bracketSpacing: false,
  printWidth: 120,
  singleQuote: true,
  trailingComma: 'all',
};
