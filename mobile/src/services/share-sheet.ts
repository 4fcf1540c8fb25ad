import { Share } from 'react-native';

export interface Shareable {
  text: string;
  url: string;
  /** The text is the point, so it is copied with the link where there is no share sheet. */
  isMessage?: boolean;
}

export type Shared = 'offered' | 'copied';

/** The link goes in the message, because Android's sheet drops `url`. */
export async function openShareSheet({ text, url }: Shareable): Promise<Shared> {
  await Share.share({ message: `${text}\n${url}` });
  return 'offered';
}
