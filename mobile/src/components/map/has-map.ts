import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Android crashes on mounting Google's map without a key. The web's map needs none. */
export const hasMap = (): boolean =>
  Platform.OS === 'web' || Constants.expoConfig?.extra?.hasMapsKey === true;
