module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS and cannot evaluate import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
}
