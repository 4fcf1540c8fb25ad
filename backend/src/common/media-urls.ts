export const mediaUrl = (key: string): string => `/api/media/${key}`;

export const thumbnailUrl = (key: string): string => `${mediaUrl(key)}/thumbnail`;

export const keyOfMediaUrl = (url: string): string => url.slice(url.lastIndexOf('/') + 1);
