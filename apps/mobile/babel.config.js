const LAYERS = ['core', 'features', 'shared', 'navigation'];

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    [
      'module-resolver',
      {
        cwd: __dirname,
        alias: Object.fromEntries(
          LAYERS.map(layer => [`@${layer}`, `./src/${layer}`]),
        ),
      },
    ],
  ],
};
