import type { VideoSourceObject } from 'expo-video';
import { onServer } from './server-address';
import { activeClient } from './session';

/** A browser's video element cannot send the moderator's token, so the whole video is fetched first. */
export async function openHeldVideo(path: string): Promise<VideoSourceObject> {
  const { data } = await activeClient().http.get<Blob>(onServer(path), { responseType: 'blob', timeout: 0 });
  return { uri: URL.createObjectURL(data) };
}

export const renewHeldVideo = async (source: VideoSourceObject): Promise<VideoSourceObject> => source;

export function closeHeldVideo({ uri }: VideoSourceObject): void {
  if (uri) URL.revokeObjectURL(uri);
}
