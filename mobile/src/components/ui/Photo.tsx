import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Covers its parent, as decoration. */
export function Photo({ url, onError }: { url: string; onError: () => void }): ReactElement {
  return <Image source={url} recyclingKey={url} alt="" onError={onError} style={StyleSheet.absoluteFill} />;
}
