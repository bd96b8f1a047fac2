const resolveWorklets = require('react-native-worklets/jest/resolver');

// As Metro does, prefer a package's "react-native" entry to the build that it ships for Node.
const packageFilter = (manifest) =>
  typeof manifest['react-native'] === 'string' ? { ...manifest, main: manifest['react-native'] } : manifest;

module.exports = (request, options) => resolveWorklets(request, { ...options, packageFilter });
