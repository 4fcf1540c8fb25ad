import type { VideoSourceObject } from 'expo-video';
import { onServer } from './server-address';
import { activeClient } from './session';

/** A source for a video that needs the moderator's token. */
export const openHeldVideo = (path: string): Promise<VideoSourceObject> =>
  renewHeldVideo({ uri: onServer(path) });

export async function renewHeldVideo({ uri = '' }: VideoSourceObject): Promise<VideoSourceObject> {
  const client = activeClient();
  // The player cannot renew a token that has expired, and this request does.
  await client.http.get(uri, { headers: { Range: 'bytes=0-0' } });
  return { uri, headers: { Authorization: `Bearer ${await client.accessToken()}` } };
}

/** A phone streams it, and so holds nothing. */
export const closeHeldVideo = (_source: VideoSourceObject): void => undefined;
