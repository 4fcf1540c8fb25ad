export const FRAME_SIDE = 640;
export const FRAME_QUALITY = 0.85;
const PATIENCE_MS = 5000;

/** A video that the device cannot decode may never load, and its upload waits for the frame. */
export function withinPatience(loading: Promise<unknown>): Promise<unknown> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error('The video did not load')), PATIENCE_MS);
  });
  return Promise.race([loading, timeout]).finally(() => clearTimeout(timer));
}
