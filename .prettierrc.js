module.exports = {
    arrowParens: 'avoid',
    printWidth: 100,
    singleQuote: true,
    tabWidth: 4,
    overrides: [{ files: '*.md', options: { tabWidth: 2 } }],
};
