import type { CSSProperties, ReactElement } from 'react';

const COVER: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** The browser's own image, which keeps expo-image out of the first load. */
export function Photo({ url, onError }: { url: string; onError: () => void }): ReactElement {
  return <img key={url} src={url} alt="" onError={onError} loading="lazy" style={COVER} />;
}
