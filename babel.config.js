module.exports = {
  presets: ['babel-preset-expo'],
  // Jest loads modules with require().
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
