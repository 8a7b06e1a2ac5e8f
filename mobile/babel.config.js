const { markImports } = require('./bundling/directImports');

module.exports = (api) => {
  const isWebRelease = api.caller((caller) => caller?.platform === 'web' && caller.isDev === false);
  return { presets: ['babel-preset-expo'], plugins: isWebRelease ? [markImports] : [] };
};
