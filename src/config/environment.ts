import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 5100;

// hostUri is the computer that serves the bundle; it is undefined in the browser and in release builds.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const API_URL = (
  process.env.EXPO_PUBLIC_API_URL || `http://${bundlerHost}:${DEVELOPMENT_API_PORT}`
).replace(/\/+$/, '');
