import { defineTexts } from './define-texts';

/** The fields of an entry, for its form and for comparing two versions of it. */
export const useEntryTexts = defineTexts('historyEntry', {
  es: {
    kind: 'Tipo de entrada', club: 'Club', trophy: 'Título', name: 'Nombre', season: 'Temporada', seasons: 'Temporadas',
    from: 'Desde', to: 'Hasta', current: 'Sigo aquí', spellType: 'Tipo de etapa', role: 'Posición o cargo', category: 'Categoría',
    sport: 'Deporte', result: 'Resultado', spell: 'Ganado con', linkedClub: 'Club que puede confirmarlo', link: 'Club vinculado', note: 'Nota',
    federated: 'Federado', federatedHint: 'Con ficha de la federación.',
    federatedNotice: 'Los cambios en una entrada federada se avisan a moderación. No afectan a tu verificación.',
    yes: 'Sí', no: 'No', before: 'Antes', after: 'Después', deleted: 'Eliminada', other: 'Otro',
    clubExample: 'Escribe o busca tu club', trophyExample: 'Copa Federación', searchClub: 'Busca el club',
    linkTo: 'Vincular con {{club}}', linked: 'Vinculado: puedes pedirle que lo confirme.', unlink: 'Desvincular el club',
    pickSeason: 'Elegir de la lista: {{field}}',
    seasonHint: 'También puedes escribir la etapa entera: 2018/19 - 2021/22.', readAs: 'Se guardará como {{seasons}}.',
    seasonForm: 'Formato', split: 'Temporada', year: 'Año', tournament: 'Torneo corto',
  },
  mx: { federatedHint: 'Con registro en la federación.' },
  en: {
    kind: 'Kind of entry', club: 'Club', trophy: 'Trophy', name: 'Name', season: 'Season', seasons: 'Seasons',
    from: 'From', to: 'To', current: 'I am still here', spellType: 'Type of spell', role: 'Position or role', category: 'Category',
    sport: 'Sport', result: 'Result', spell: 'Won with', linkedClub: 'Club that can confirm it', link: 'Linked club', note: 'Note',
    federated: 'Federated', federatedHint: 'With a federation licence.',
    federatedNotice: 'Moderators are told of changes to a federated entry. Your verification is not affected.',
    yes: 'Yes', no: 'No', before: 'Before', after: 'After', deleted: 'Deleted', other: 'Another',
    clubExample: 'Type or search for your club', trophyExample: 'Federation Cup', searchClub: 'Search for the club',
    linkTo: 'Link to {{club}}', linked: 'Linked: you can ask it to confirm.', unlink: 'Unlink the club',
    pickSeason: 'Choose from the list: {{field}}',
    seasonHint: 'You can also type the whole spell: 2018/19 - 2021/22.', readAs: 'It will be saved as {{seasons}}.',
    seasonForm: 'Form', split: 'Season', year: 'Year', tournament: 'Short tournament',
  },
});
