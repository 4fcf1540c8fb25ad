import { defineTexts } from './define-texts';

export const useShieldTexts = defineTexts('shield', {
  es: {
    title: 'Perfil protegido',
    why: 'Los perfiles de menores, y los que aún no tienen fecha de nacimiento, no son públicos.',
    forPerson: 'Si os conocéis, dale a Seguir. Cuando te siga, verás su perfil y podrás escribirle.',
    forFollower: 'Cuando te siga, verás su perfil y podrás escribirle.',
    forClub:
      'Verifica tu club para ver su perfil y escribirle. También podrás si te sigue o se presenta a una de tus ofertas.',
    getVerified: 'Verificar mi club',
    chatForPerson: 'Este perfil está protegido. Podrás escribirle cuando te siga.',
    chatForClub:
      'Este perfil está protegido. Podrás escribirle si verificas tu club, si te sigue o si se presenta a una de tus ofertas.',
    own: 'Hasta los 18, solo ven tu perfil los clubes verificados, los clubes a los que te presentas y las cuentas que sigues. Sigue solo a quien conozcas.',
    ownUndated: 'Añade tu fecha de nacimiento. Hasta entonces no apareces en las búsquedas.',
  },
  mx: {
    forPerson: 'Si se conocen, toca Seguir. Cuando te siga, verás su perfil y podrás escribirle.',
    forClub:
      'Verifica tu club para ver su perfil y escribirle. También podrás si te sigue o se postula a una de tus vacantes.',
    chatForClub:
      'Este perfil está protegido. Podrás escribirle si verificas tu club, si te sigue o si se postula a una de tus vacantes.',
    own: 'Hasta los 18, solo ven tu perfil los clubes verificados, los clubes a los que te postulas y las cuentas que sigues. Sigue solo a quien conozcas.',
    ownUndated: 'Agrega tu fecha de nacimiento. Hasta entonces no apareces en las búsquedas.',
  },
  en: {
    title: 'Protected profile',
    why: 'The profiles of minors, and those with no birth date yet, are not public.',
    forPerson:
      'If you know each other, tap Follow. Once they follow you, you will see their profile and can write to them.',
    forFollower: 'Once they follow you, you will see their profile and can write to them.',
    forClub:
      'Get your club verified to see their profile and write to them. You also can if they follow you or apply to one of your offers.',
    getVerified: 'Get my club verified',
    chatForPerson: 'This profile is protected. You can write to them once they follow you.',
    chatForClub:
      'This profile is protected. You can write to them once your club is verified, or if they follow you or apply to one of your offers.',
    own: 'Until you are 18, only verified clubs, clubs you apply to and accounts you follow see your profile. Follow only people you know.',
    ownUndated: 'Add your birth date. Until then you appear in no search.',
  },
});
