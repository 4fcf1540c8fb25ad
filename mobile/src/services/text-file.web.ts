import { contentOf, TEXT_FORMATS, type TextFormat } from './text-formats';

/** Downloads a file. */
export async function offerFile(name: string, format: TextFormat, text: string): Promise<void> {
  const type = `${TEXT_FORMATS[format].mimeType};charset=utf-8`;
  const href = URL.createObjectURL(new Blob([contentOf(format, text)], { type }));
  Object.assign(document.createElement('a'), { href, download: `${name}.${format}` }).click();
  URL.revokeObjectURL(href);
}
