import { copyText } from './clipboard';
import type { Shareable, Shared } from './share-sheet';

/** Some desktop browsers, and any page on plain http, have no share sheet. */
export async function openShareSheet({ text, url, isMessage }: Shareable): Promise<Shared> {
  if (!navigator.share) {
    await copyText(isMessage ? `${text}\n${url}` : url);
    return 'copied';
  }
  await navigator.share({ text, url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
