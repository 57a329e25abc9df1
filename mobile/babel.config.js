module.exports = {
  // zustand/middleware reads import.meta, which is a syntax error in a classic web script.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
