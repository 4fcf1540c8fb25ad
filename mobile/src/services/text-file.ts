import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { contentOf, TEXT_FORMATS, type TextFormat } from './text-formats';

/** Hands a file to the share sheet. */
export async function offerFile(name: string, format: TextFormat, text: string): Promise<void> {
  const { mimeType, UTI } = TEXT_FORMATS[format];
  const file = new File(Paths.cache, `${name}.${format}`);
  file.create({ overwrite: true });
  file.write(contentOf(format, text));
  await shareAsync(file.uri, { mimeType, UTI });
}
