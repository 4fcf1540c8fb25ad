/** Gets each upload's `uri`, `url` and options, and answers for the server. */
export const upload = jest.fn();

/** Stands in for expo-file-system's. */
export class File {
  constructor(readonly uri: string) {}

  upload(url: string, options: object) {
    return upload({ uri: this.uri, url, ...options });
  }
}
