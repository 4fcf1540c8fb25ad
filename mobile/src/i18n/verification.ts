import { defineTexts } from './define-texts';

export const useVerificationTexts = defineTexts('verification', {
  es: {
    title: 'Verificación',
    pitch: 'Consigue la insignia de cuenta verificada',
    pitchHint: 'Un moderador comprueba que tu nombre y tu fecha de nacimiento coinciden con tu documento.',
    clubPitchHint:
      'Un moderador comprueba que representas al club. Un club verificado puede confirmar trayectorias.',
    document: 'Foto del documento de identidad',
    documentHint: 'DNI, NIE o pasaporte, entero y legible.',
    choosePhoto: 'Elegir foto',
    changePhoto: 'Cambiar foto',
    licence: 'Número de licencia federativa',
    privacy: 'Solo los moderadores ven el documento, y se borra en cuanto deciden.',
    uploading: 'Subiendo el documento',
    submit: 'Solicitar verificación',
    pending: 'Solicitud en revisión',
    pendingHint: 'La enviaste el {{date}}. El resultado aparecerá aquí.',
    rejected: 'Solicitud rechazada. Motivo: {{reason}}',
    revoked: 'Un moderador ha retirado tu insignia. Motivo: {{reason}}',
    proveAge: 'Demuestra tu fecha de nacimiento',
    proveAgeHint:
      'Como eres menor, un moderador debe comprobar una fecha que te haga mayor. Hasta entonces sigue valiendo la anterior.',
    sendDocument: 'Enviar documento',
    keepDate: 'Dejar la fecha anterior',
    verified: 'Tu cuenta está verificada',
    verifiedHint:
      'La insignia aparece junto a tu nombre. Si cambias de nombre o de fecha de nacimiento, un moderador lo revisará antes.',
    clubVerifiedHint:
      'La insignia aparece junto al nombre del club, y ya puedes confirmar trayectorias. Un cambio de nombre lo revisará antes un moderador.',
    changePending: 'En revisión: {{identity}}. Mientras tanto se muestran tus datos anteriores.',
    changeRejected: 'Cambio rechazado: {{identity}}. Motivo: {{reason}}',
  },
  mx: {
    revoked: 'Un moderador retiró tu insignia. Motivo: {{reason}}',
    documentHint: 'INE, pasaporte o credencial escolar, completa y legible.',
    document: 'Foto de tu identificación',
    licence: 'Número de registro en la federación',
  },
  en: {
    title: 'Verification',
    pitch: 'Get the verified badge',
    pitchHint: 'A moderator checks that your name and birth date match your document.',
    clubPitchHint:
      'A moderator checks that you speak for the club. A verified club can confirm career entries.',
    document: 'Photo of your ID document',
    documentHint: 'An ID card or passport, whole and legible.',
    choosePhoto: 'Choose photo',
    changePhoto: 'Change photo',
    licence: 'Federation licence number',
    privacy: 'Only moderators see the document, and it is erased as soon as they decide.',
    uploading: 'Uploading the document',
    submit: 'Request verification',
    pending: 'Request under review',
    pendingHint: 'You sent it on {{date}}. The result will show here.',
    rejected: 'Request rejected. Reason: {{reason}}',
    revoked: 'A moderator has revoked your badge. Reason: {{reason}}',
    proveAge: 'Prove your birth date',
    proveAgeHint:
      'Since you are a minor, a moderator must check a date that makes you older. The earlier one holds until then.',
    sendDocument: 'Send document',
    keepDate: 'Keep the earlier date',
    verified: 'Your account is verified',
    verifiedHint:
      'The badge shows beside your name. If you change your name or birth date, a moderator reviews it first.',
    clubVerifiedHint:
      "The badge shows beside the club's name, and you can now confirm careers. A moderator reviews a new name first.",
    changePending: 'Under review: {{identity}}. Your earlier details show meanwhile.',
    changeRejected: 'Change rejected: {{identity}}. Reason: {{reason}}',
  },
});
