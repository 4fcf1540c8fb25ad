import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Covers its parent, as decoration. */
export function Photo({ url }: { url: string }): ReactElement {
  return <Image source={url} recyclingKey={url} alt="" style={StyleSheet.absoluteFill} />;
}
