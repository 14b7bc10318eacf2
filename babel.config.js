module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Metro splits import() into chunks; jest needs it turned into require().
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
