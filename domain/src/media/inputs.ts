import { OneOf, Text, Whole } from '../input/fields';
import { MEDIA_KINDS, type MediaKind } from './limits';

export class UploadInput {
  @OneOf(MEDIA_KINDS) kind!: MediaKind;
  @Text({ max: 100, tidy: 'lowerCase' }) contentType!: string;
  /** In bytes. Any that arrive past it are refused. */
  @Whole({ min: 1, max: Number.MAX_SAFE_INTEGER }) size!: number;
}
