/** Files that a library always imports, for features that the app does without. */
const onPhones = {
  // Its messages in some fifty languages. The app has its own.
  zod: /\/locales\/index\./,
};

/** The browser tests run without these. No test runs a phone's bundle, so it keeps them. */
const onTheWeb = {
  zod: /\/(locales\/index|compile|serialize|deserialize|[\w-]*json-schema[\w-]*)\./,
  // Only XMLHttpRequest reports an upload's progress, and axios prefers it.
  axios: /^\.\/fetch\.js$/,
  // Animated's lists, which would run at every launch.
  'react-native-web': /^\.\/components\/Animated(Flat|Section)List$/,
};

function isUnused(request, importer, platform) {
  const folders = importer.split(/[\\/]/);
  const library = folders[folders.lastIndexOf('node_modules') + 1];
  return (platform === 'web' ? onTheWeb : onPhones)[library]?.test(request) ?? false;
}

module.exports = { isUnused };
