export interface UploadTarget {
  id: string;
  /** A path on the API's host. PUT the bytes there with the bearer token. */
  uploadUrl: string;
}

export interface StoredMedia {
  key: string;
  /** A path on the API's host. A video's lapses within a day. */
  url: string;
}
