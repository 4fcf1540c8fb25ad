import { defineTexts } from './define-texts';

export const usePlayerTexts = defineTexts('player', {
  es: {
    failed: 'No se pudo reproducir el vídeo. Puede que este dispositivo no admita su formato.',
    undecodable:
      'Este navegador no puede mostrar el formato de este vídeo. Descárgalo y ábrelo con otro reproductor.',
    download: 'Descargar el vídeo',
  },
  mx: {
    failed: 'No se pudo reproducir el video. Puede que este dispositivo no admita su formato.',
    undecodable:
      'Este navegador no puede mostrar el formato de este video. Descárgalo y ábrelo con otro reproductor.',
    download: 'Descargar el video',
  },
  en: {
    failed: 'The video could not be played. This device may not support its format.',
    undecodable: "This browser cannot show this video's format. Download it and open it in another player.",
    download: 'Download the video',
  },
});
