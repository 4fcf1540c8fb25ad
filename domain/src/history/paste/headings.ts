import type { EntryKind, SpellType, TrophyResult } from '../enums';
import { lookUp } from './vocabulary';

/** What a title says about the lines under it. */
export interface Section {
  kind?: EntryKind;
  spellType?: SpellType;
  result?: TrophyResult;
  wonWith?: string;
}

const MINE = '(?:(?:mis?|my|otros|other) )?';
// Years may follow a title, but not its free words: "Premios del Deporte 2019" is an entry.
const OF_SOMEONE =
  '(?: (?:deportiv[oa]s?|profesional(?:es)?|futbolistic[oa]|como|as|de|del|en|of|y|and)(?: \\D*)?| [\\d ]+)?';

const titleNamed = lookUp({
  individual: `${MINE}(?:(?:distinciones|premios|titulos|logros|reconocimientos) individuales|distinciones|individual(?:es| awards| honou?rs)?)`,
  trophies: `${MINE}(?:palmares|titulos|trofeos|logros|premios|campeonatos|copas|torneos|honou?rs|trophies|titles|awards|achievements)(?: (?:inter)?nacionales| regionales| estatales| colectivos)?${OF_SOMEONE}`,
  selections: `${MINE}(?:seleccion(?: nacional)?|selecciones(?: nacionales)?|(?:carrera|trayectoria) internacional|international career|national teams?)`,
  loans: `${MINE}(?:cesiones|prestamos|loans)`,
  clubs: `${MINE}(?:(?:clubes|clubs|equipos|teams|trayectoria|historial|carrera|experiencia|(?:(?:youth|senior|club|playing|managerial|coaching|sports?) )?(?:career|history|experience)(?: history| statistics)?)(?: anteriores| managed)?${OF_SOMEONE}|categorias inferiores|fuerzas basicas)`,
  document: `${MINE}(?:cv|curriculum|resume|informe|report|export(?:ed|ado)?|generado|generated|actualizado|updated|estadisticas)(?: .*)?|sep|hola|hello`,
  subheading:
    'club|(?:inter)?nacional(?:es)?|international|domestic|como (?:jugadora?|entrenadora?)|player|manager',
});

const SECTIONS: Record<string, Section> = {
  individual: { kind: 'trophy', result: 'individual' },
  trophies: { kind: 'trophy' },
  selections: { kind: 'club', spellType: 'selection' },
  loans: { kind: 'club', spellType: 'loan' },
  clubs: { kind: 'club' },
};

/** The section that a title opens, or undefined for text that is no known title. */
export function sectionNamed(text: string, current: Section): Section | undefined {
  const title = titleNamed(text);
  return title && (SECTIONS[title] ?? { kind: current.kind });
}

/** `likely` is a total only in a row with no season, since a club may be called "Total Fútbol". */
export const totalNamed = lookUp({
  sure: '(?:(?:career|club|gran|grand) )?(?:sub)?total(?:es|s)?(?: (?:club|carrera|general|en (?:su|la) carrera))?|suma',
  likely: '(?:sub)?total(?:es|s)? .*',
});

export const columnNamed = lookUp({
  season:
    'temporadas?|temp|seasons?|anos?|anio|years?|periodos?|periods?|curso|campana|ciclo|fechas|dates|edicion|ano s|year s',
  from: 'desde|de|inicio|alta|llegada|from|start|since|(?:ano|fecha|temporada) (?:de )?(?:inicio|inicial|alta)|(?:start|first) (?:year|season|date)',
  to: 'hasta|a|fin|final|baja|salida|to|end|until|(?:ano|fecha|temporada) (?:de )?(?:fin|final|baja)|(?:end|last) (?:year|season|date)|ultima temporada',
  date: 'fecha|date',
  club: 'club(?:es|s)?|equipos?|teams?|entidad|institucion|club equipo|equipo club|nombre del (?:club|equipo)|(?:club|team) name|nuevo club|joined|squad',
  leftClub: 'ultimo club|club anterior|left',
  selection: 'seleccion|national team',
  name: 'nombre|name',
  trophy: 'titulos?|trofeos?|palmares|logros?|titles?|troph(?:y|ies)|honou?rs?|achievements?',
  award: 'distincion|premio|award',
  competition: 'competicion|competencia|competition|torneo|tournament|campeonato',
  category: 'categoria|cat|category|division|div|liga|league|nivel|level',
  federated: 'federad[oa]s?(?: a| si no)?|federated|ficha(?: federativa)?|afiliad[oa]',
  current: 'actual|actualmente|current|vigente',
  kind: 'tipo|kind|type|clase',
  spellType: 'vinculo|tipo de etapa|spell type|spelltype',
  loan: 'cedid[oa]|cesion|prestamo|loan',
  role: 'posicion|puesto|cargo|rol|role|position|demarcacion',
  result: 'resultado|result|clasificacion',
  sport: 'deporte|sport',
  note: 'notas?|notes?|observaciones|comentarios?|comments?',
  wonWith: 'ganado con|won with',
  clubId: 'id del club|club id|clubid',
  figure:
    'pais|country|sede|partidos|pj|goles|apps|gls|goals|games|caps|asist(?:encias)?|assists|min(?:utos|utes)?|part',
});

export type ColumnName = NonNullable<ReturnType<typeof columnNamed>>;
