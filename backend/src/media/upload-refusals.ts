import { MAX_STORED_GB } from '@cantera/domain/media/limits';
import { Problem } from '../common/problem';

export const overLimit = (megabytes: number): Problem =>
  new Problem(413, 'too_large', {
    es: `El archivo supera el límite de ${megabytes} MB.`,
    en: `The file is over the limit of ${megabytes} MB.`,
  });

export const overDeclaredSize = (bytes: number): Problem =>
  new Problem(413, 'too_large', {
    es: `El archivo supera los ${bytes} bytes declarados al empezar la subida.`,
    en: `The file is larger than the ${bytes} bytes that were declared for it.`,
  });

export const storageFull = (): Problem =>
  new Problem(413, 'storage_limit', {
    es: `Has llegado al límite de ${MAX_STORED_GB} GB de fotos y vídeos. Elimina alguna publicación con vídeo.`,
    en: `You have reached the limit of ${MAX_STORED_GB} GB of photos and videos. Delete a post with a video.`,
  });

export const connectionCut = (): Problem =>
  new Problem(400, 'upload_cut', { es: 'La subida se ha cortado.', en: 'The upload was cut short.' });

export const uploadBusy = (): Problem =>
  new Problem(409, 'upload_busy', {
    es: 'Este archivo ya se está subiendo.',
    en: 'This upload is already under way.',
  });

export const alreadyReceived = (): Problem =>
  new Problem(409, 'upload_complete', {
    es: 'Este archivo ya está subido.',
    en: 'This file has already been received.',
  });

export const notReceived = (): Problem =>
  new Problem(409, 'upload_missing', {
    es: 'El archivo no ha llegado. Vuelve a subirlo.',
    en: 'The file has not arrived. Upload it again.',
  });
