module.exports = {
  presets: [
    [require.resolve('babel-preset-expo'), { jsxImportSource: 'nativewind' }],
    'nativewind/babel',
  ],
};
