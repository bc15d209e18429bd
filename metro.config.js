const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// inlineRem: the native default is 14 and the browser's is 16.
const config = withNativeWind(getDefaultConfig(__dirname), { input: './global.css', inlineRem: 16 });
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const { getTransformOptions } = config.transformer;

// Metro calls this once per bundle, so the check covers `expo export` and the store builds.
config.transformer.getTransformOptions = (entryPoints, options, getDependencies) => {
  if (!options.dev && options.platform !== 'web' && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release build, got "${apiUrl}"`);
  }
  return getTransformOptions(entryPoints, options, getDependencies);
};

// Babel inlines EXPO_PUBLIC_API_URL, so a cached transform is valid for one value only.
config.cacheVersion = apiUrl;

// toastify-react-native requires nine more icon sets as optional dependencies (2.5 MB of fonts) for its default
// toast, which the app replaces.
const UNUSED_ICON_SETS =
  /vector-icons[\\/](AntDesign|Entypo|Feather|FontAwesome5?|Material\w+|Octicons|SimpleLineIcons)\.js$/;
const SERVER_FILES = /[\\/]server[\\/]\.(venv|tmp)[\\/]/;
config.resolver.blockList = [config.resolver.blockList, UNUSED_ICON_SETS, SERVER_FILES].flat();

module.exports = config;
