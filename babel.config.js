module.exports = {
  presets: ['babel-preset-expo'],
  // Both replace an `Object.defineProperty` call with an assignment. See "Bundle size" in
  // docs/phone-builds.md.
  assumptions: { constantReexports: true, enumerableModuleMeta: true },
};
