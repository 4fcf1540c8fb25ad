/** The browser adds the extension for the file's type. */
export async function offerVideoFile(uri: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: 'cantera-video' }).click();
}
