import type { ImagePickerAsset } from 'expo-image-picker';

/** Phones read it by its `uri`, and browsers by its `file`. */
export type PickedFile = Pick<ImagePickerAsset, 'uri' | 'file'>;
