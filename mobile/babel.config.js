module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), which loads screens on demand.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
