import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Under the development server, the API is looked for on the same computer. */
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** The web build comes from the API's own origin. */
export const serverAddress =
  Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:4400`).replace(/\/$/, '');
