import type { CSSProperties, ReactElement } from 'react';

const COVER: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** The browser's own image, which keeps expo-image out of the first load. */
export function Photo({ url }: { url: string }): ReactElement {
  return <img key={url} src={url} alt="" loading="lazy" style={COVER} />;
}
