import { openBrowserAsync } from 'expo-web-browser';

/** Hands the file to the browser, which can save it or pass it to another player. */
export async function offerVideoFile(uri: string): Promise<void> {
  await openBrowserAsync(uri);
}
