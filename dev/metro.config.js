const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Expo's development server calls this on every rebuild, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const config = getDefaultConfig(__dirname);

// Metro sees only the project directory by default, and the app is outside it.
config.watchFolders = ['src', 'assets', 'node_modules'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = config;
