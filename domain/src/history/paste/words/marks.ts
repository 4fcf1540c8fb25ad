import { PRO_ROLES, type ProRole, type Sport } from '../../../catalog/enums';
import type { SpellType, TrophyResult } from '../../enums';
import { PRESENT_WORDS } from '../../season-reader';
import { lookUp } from '../text';
import { positionNamed } from './catalog-words';

export const kindNamed = lookUp({
  club: 'club|etapa|spell|equipo|team',
  trophy: 'trophy|trofeo|titulo|title|palmares|honou?r|premio|award',
  qualification: 'titulacion|formacion|licencia|qualification|licen[cs]e|degree',
  stats: 'estadisticas|stats',
});

export const LOAN_WORDS = '(?:en |a |on )?(?:cedid[oa]|cesion|prestamo|prestad[oa]|loan(?:ed)?)';

export const spellTypeNamed = lookUp<SpellType>({
  team: 'team|equipo|club|traspaso|fichaje|transfer',
  loan: `${LOAN_WORDS}(?: (?:por|del?|from) .+| transfer| fee.*)?|coste de cesion.*|ced`,
  selection: 'seleccion(?: nacional| autonomica| estatal)?|selection|national team',
});

export const RESULT_WORDS: Record<Exclude<TrophyResult, 'individual'>, string> = {
  runner_up:
    'sub ?-?campeon(?:a|es|as|atos?)?|runners?[ _-]?ups?|finalistas?|finalists?|(?:segundo|2\\.? ?o?|2do) (?:puesto|lugar|clasificado)|(?:second|2nd) place|medallas? de plata|silver medal(?:l?ist|s)?',
  third:
    '(?:tercer|3\\.? ?o?|3\\.? ?er) (?:puesto|lugar|clasificado)|(?:third|3rd)[ -]place|medallas? de bronce|bronze medal(?:l?ist|s)?',
  champion:
    '(?:bi|tri|tetra)?campeon(?:a|es|as)?|ganador(?:a|es)?|champ(?:ion)?s?(?! league| cup| trophy)|winners?|(?:primer|1\\.? ?o?|1\\.? ?er) (?:puesto|lugar|clasificado)|(?:first|1st) place|medallas? de oro|gold medal(?:l?ist|s)?',
  promotion: 'ascensos?(?! mx)|promotion|promoted',
};

/** A medal's picture is copied as "Gold medal – first place". */
const saidOnceOrTwice = (result: keyof typeof RESULT_WORDS): string =>
  `(?:${RESULT_WORDS[result]})(?: (?:${RESULT_WORDS[result]}))?`;

export const resultNamed = lookUp<TrophyResult>({
  runner_up: `${saidOnceOrTwice('runner_up')}|segund[oa]|plata|silver|2 ?o|2nd`,
  third: `${saidOnceOrTwice('third')}|tercer[oa]|third|bronce|bronze|3 ?o|3rd`,
  champion: `${saidOnceOrTwice('champion')}|primer[oa]|oro|gold|1 ?o|1st|won`,
  promotion: RESULT_WORDS.promotion,
  individual: '(?:premio |distincion )?individual(?: award)?',
});

export const presentNamed = lookUp({ present: PRESENT_WORDS });

export const answerNamed = lookUp({
  yes: 'si|s|yes|y|x|true|verdadero|1|federad[oa]|federated',
  no: 'no|n|false|falso|0|no federad[oa]|not federated|n a|',
});

const COACH = '(?:entrenadora?|coach|manager|tecnic[oa])';
const ASSISTANT = '(?:segund[oa]|2 ?[oa]?|ayudante|asistente|auxiliar|assistant|asst)';

export const staffNamed = lookUp<ProRole>({
  coach: `(?:como |as )?(?:(?:primera?|head) )?(?:${COACH}(?: principal| jefe)?|director(?:a)? tecnic[oa]|dt|seleccionadora?)`,
  assistant_coach: `(?:como |as )?(?:${ASSISTANT} (?:de )?${COACH}|${COACH} ${ASSISTANT}|ayudante|asistente|auxiliar|assistant|asst)`,
  analyst: '(?:como |as )?(?:(?:video ?)?analista(?: tactic[oa]| de \\w+)?|(?:\\w+ )?analyst)',
  physio: '(?:como |as )?(?:fisio(?:terapeuta)?(?: deportiv[oa])?|(?:sports? )?physio(?:therapist)?)',
  psychologist: '(?:como |as )?(?:psicolog[oa](?: deportiv[oa])?|(?:sports? )?psychologist)',
  nutritionist:
    '(?:como |as )?(?:(?:dietista )?(?:nutricionista|nutriolog[oa]|dietista)(?: deportiv[oa])?|(?:sports? )?nutritionist)',
});

export const roleNamed = (text: string, sport: Sport): string | undefined =>
  positionNamed(text, sport) ?? PRO_ROLES.find((role) => role === text) ?? staffNamed(text);

/** Jobs and positions that the catalog lacks. They are kept as the note, and are never a club's name. */
export const jobNamed = lookUp({
  player:
    '(?:como |as )?(?:jugadora?|futbolista|capitana?|player|captain|defensa|delanter[oa]|medio(?:centro)?|lateral|extrem[oa]|central|interior|volante|arquer[oa]|guardameta|lanzadora?|pitcher|defender|midfielder|forward|winger|guard)(?: (?:profesional|semiprofesional|amateur|titular|de (?:futbol|baloncesto|voleibol|balonmano)))?',
  staff:
    '(?:como |as )?(?:(?:segund[oa]|primera?) )?(?:entrenadora?|preparadora?|coordinadora?|directora?|delegad[oa]|monitora?|ojeadora?|visora?|readaptadora?|recuperadora?|utiller[oa]|utiler[oa]|responsable|jef[ea]|secretari[oa]|medic[oa]|masajista|profesora?|auxiliar|ayudante|asistente|fisioterapeuta|analista|psicolog[oa]|nutricionista|becari[oa]|directiv[oa]|president[ea])(?: [a-z0-9]+){0,5}|(?:[a-z]+ ){0,7}(?:coach|assistant|consultant|advis[eo]r|scout|manager|director|coordinator|trainer|intern|owner|president|executive|administrator)|(?:[a-z]+ ){0,2}(?:head|director|coordinator|president) of \\w+(?: \\w+){0,2}',
});

/** What a job site prints beside a job, and a table beside a figure. None of it belongs in a career. */
export const fillerNamed = lookUp({
  terms:
    '(?:jornada|media jornada|tiempo|medio tiempo)(?: completa| completo| parcial)?|(?:full|part) time|(?:contrato )?(?:de |en )?practicas|contrato \\w+|autonom[oa]|freelance|self employed|internship|contract|presencial|hibrido|(?:en )?remoto|on site|hybrid|remote|college|issued|inducted|expedicion|expedid[oa]|obtenid[oa]|logotipo de .*|.* logo',
  length: '(?:\\d+ (?:anos?|mes(?:es)?|yrs?|mos?|years?|months?|temporadas?|seasons?)(?: y)? ?)+',
  figure: 'x?\\d[\\d ]*x?(?: ?(?:veces|times|titulos?|titles?))?|n a|n d|',
});
