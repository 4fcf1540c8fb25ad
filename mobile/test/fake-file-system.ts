// Stands in for expo-file-system.

/** Gets each upload's `uri`, `url` and options, and answers for the server. */
export const upload = jest.fn();
/** Each file's text, by its `uri`. */
export const disk = new Map<string, string>();
export const Paths = { cache: 'file:///cache' };

export class File {
  readonly uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }

  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  create({ overwrite = false } = {}) {
    if (disk.has(this.uri) && !overwrite) throw new Error('The file already exists');
    disk.set(this.uri, '');
  }

  write(text: string) {
    disk.set(this.uri, text);
  }

  upload(url: string, options: object) {
    return upload({ uri: this.uri, url, ...options });
  }
}
