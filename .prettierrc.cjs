module.exports = {
    bracketSpacing: false,
    singleQuote: true,
    trailingComma: 'all',
    printWidth: 160,
    tabWidth: 4,
};
