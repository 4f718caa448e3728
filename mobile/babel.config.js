/**
 * zip.js can load a codec from an address, which the app never asks for. It tells bundlers to leave that `import()`
 * as it is, and Hermes cannot compile one.
 */
const withoutImportCalls = () => ({
  visitor: { Import: ({ parentPath: call }) => void call.replaceWithSourceString('undefined') },
});

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [{ test: (path) => /zip\.js.+codec-registry\.js$/.test(path), plugins: [withoutImportCalls] }],
};
