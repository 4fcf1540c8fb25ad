import { defineTexts } from './define-texts';

export const useReportTexts = defineTexts('report', {
  es: {
    user: 'Denunciar cuenta',
    post: 'Denunciar publicación',
    comment: 'Denunciar comentario',
    reason: 'Motivo',
    placeholder: 'Acoso, suplantación, una oferta falsa, riesgo para un menor…',
    privacy: 'Un moderador lo revisará. La otra cuenta no sabrá que has sido tú.',
    withChat: 'El moderador podrá leer los últimos {{messages}} mensajes de este chat, también los tuyos.',
    submit: 'Enviar denuncia',
    sent: 'Denuncia enviada. Gracias por avisar.',
  },
  mx: {
    user: 'Reportar cuenta',
    post: 'Reportar publicación',
    comment: 'Reportar comentario',
    placeholder: 'Acoso, suplantación, una vacante falsa, riesgo para un menor…',
    privacy: 'Un moderador lo revisará. La otra cuenta no sabrá que fuiste tú.',
    submit: 'Enviar reporte',
    sent: 'Reporte enviado. Gracias por avisar.',
  },
  en: {
    user: 'Report account',
    post: 'Report post',
    comment: 'Report comment',
    reason: 'Reason',
    placeholder: 'Harassment, impersonation, a fake offer, a risk to a minor…',
    privacy: 'A moderator will review it. The other account will not know that it was you.',
    withChat: 'The moderator will be able to read the last {{messages}} messages of this chat, yours too.',
    submit: 'Send report',
    sent: 'Report sent. Thank you for telling us.',
  },
});
