import { MAX_VIDEO_SECONDS } from '@cantera/domain/media/limits';
import type { Wording } from '@cantera/domain/common/wording';
import { Problem } from '../common/problem';

const CAUSES = {
  unreadable_video: {
    es: 'El archivo no tiene formato MP4, MOV ni WebM.',
    en: 'The file is not an MP4, MOV or WebM video.',
  },
  damaged_video: { es: 'El archivo está dañado o incompleto.', en: 'The video is damaged or incomplete.' },
  no_picture: { es: 'El archivo no tiene imagen.', en: 'The file has no picture.' },
  too_many_frames: {
    es: 'Tiene demasiados fotogramas por segundo.',
    en: 'The video has too many frames a second.',
  },
  unsupported_codec: {
    es: 'Usa un códec que no se puede reproducir. Expórtalo como H.264.',
    en: 'The video uses a codec that cannot be played. Export it as H.264.',
  },
  unsupported_sound: {
    es: 'Su sonido usa un códec que no se puede reproducir. Expórtalo como H.264 con sonido AAC.',
    en: "The video's sound uses a codec that cannot be played. Export it as H.264 with AAC sound.",
  },
  edited_in_pieces: {
    es: 'Tiene cortes o cambios de velocidad sin aplicar. Expórtalo como un archivo nuevo.',
    en: 'The video has cuts or changes of speed that were never applied. Export it as a new file.',
  },
} satisfies Record<string, Wording>;

export const unusable = (cause: keyof typeof CAUSES): Problem => new Problem(400, cause, CAUSES[cause]);

export const tooLong = (seconds: number): Problem =>
  new Problem(413, 'too_long', {
    es: `Dura ${Math.round(seconds)} s, y el límite es de ${MAX_VIDEO_SECONDS} s.`,
    en: `The video lasts ${Math.round(seconds)} s, and the limit is ${MAX_VIDEO_SECONDS} s.`,
  });
