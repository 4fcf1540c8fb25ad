export const MEDIA_KINDS = ['photo', 'video', 'id_document'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_MB: Record<MediaKind, number> = { photo: 20, id_document: 20, video: 200 };
export const MAX_PHOTO_MEGAPIXELS = 60;
export const MAX_VIDEO_SECONDS = 90;
export const MAX_POSTER_MB = 2;
export const MAX_STORED_GB = 5;
/** One more drops the oldest. */
export const MAX_UNFINISHED_UPLOADS = 3;
