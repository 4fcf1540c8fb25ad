import type { Section } from '../statement';
import { lookUp } from '../text';
import { sportNamed } from './catalog-words';
import { jobNamed, staffNamed } from './marks';
import { isNationalSide } from './places';

const MINE = '(?:(?:mis?|my|sus?|otros|other|principales|main) )?';
const SCOPE =
  '(?: (?:(?:inter)?nacional(?:es)?|regionales|estatales|locales|amistosos|oficiales|colectiv[oa]s?|deportiv[oa]s?|profesional(?:es)?|laboral|futbolistic[oa]|destacad[oa]s|anteriores|obtenidos|conseguidos|ganados|won))*';
// Years may follow a title, but not its free words: "Premios del Deporte 2019" is an entry.
const OF_SOMEONE = '(?: (?:como|as|de|del|en|con|of|in|with|y|e|and)(?: \\D*)?| [\\d ]+)?';
const CAREER =
  'clubes|clubs|equipos|teams|trayectoria|historial|carrera|experiencia|etapas|career|history|experience';
const PRIZES = 'premios|reconocimientos|galardones|distinciones|awards|accolades|highlights|recognitions?';
const TITLES =
  'palmares|titulos|trofeos|logros|exitos|meritos|campeonatos|copas|torneos|medallas|medallero|honou?rs|trophies|titles|championships|achievements|accomplishments|medals|medal record';
/** These may list anything that someone is proud of. */
const FEATS = 'logros|exitos|meritos|achievements|accomplishments';
const COACH = '(?:entrenadora?|director tecnico|tecnico|dt|(?:head )?coach|manager)';

const titleNamed = lookUp({
  qualifications: `${MINE}(?:formacion|educacion|estudios|titulacion(?:es)?|titulos academicos|licencias|certificaciones|certificados|cursos|education|qualifications|licen[cs]es|certifications|courses|coaching (?:licen[cs]es|qualifications|badges))(?: (?:academica|complementaria|deportivas?|federativas?|reglada|y \\w+|and \\w+|certifications))*`,
  individual: `${MINE}(?:(?:${PRIZES}|${TITLES}|consideraciones) (?:individuales|personales)|distinciones|(?:individual|personal) (?:${PRIZES}|${TITLES})(?: and \\w+)?|individual(?:es)?)`,
  mixed: `${MINE}(?:career )?(?:(?:${PRIZES})${SCOPE}${OF_SOMEONE}|(?:${TITLES}) (?:y |e |and )?(?:${PRIZES})|(?:${PRIZES}) (?:${TITLES}))`,
  feats: `${MINE}(?:career )?(?:${FEATS})${SCOPE}${OF_SOMEONE}`,
  trophies: `${MINE}(?:(?:career|team|club|international|national|domestic|playing|managerial) )?(?:${TITLES})${SCOPE}${OF_SOMEONE}|competitor for .*|competidora? por .*|representing.*|representando .*`,
  runnersUp: 'subcampeonatos',
  appearances: 'participaciones(?: \\D*)?',
  records: '(?:[a-z]+ ){0,2}records|(?!(?:medal|coaching|managerial) )[a-z]+ record|records (?:y|and) [a-z]+',
  selections: `${MINE}(?:seleccion(?: nacional)?|selecciones(?: nacionales)?|(?:carrera|trayectoria) internacional|(?:international|national team)(?: career)?(?: statistics)?(?<!^international)|national teams|representative)`,
  loans: `${MINE}(?:cesiones|prestamos|loans)`,
  coaching: `(?:teams|clubs) (?:managed|coached)|(?:career )?(?:managerial|(?:head )?coaching) (?:career|history|experience|statistics|record)(?: \\D*)?|(?:${CAREER})${SCOPE} (?:como|as|de) ${COACH}|(?:equipos|clubes) (?:dirigidos|entrenados)`,
  clubs: `${MINE}(?:(?:youth|senior|club|college|playing|professional|work|amateur|sports?|transfer|former|previous) )*(?:${CAREER})(?: history| information)?${SCOPE}${OF_SOMEONE}|categorias inferiores|fuerzas basicas|futbol base|cantera|(?:club|equipo) actual|current (?:club|team)|fichajes|traspasos|transfers|(?:club|playing) information`,
  statistics:
    '(?:(?:club|career|(?:\\w+ )?league|\\w+ career|career(?: \\w+){1,3}) )?(?:statistics|stats)|estadisticas(?: \\D*)?|rendimiento',
  aside:
    'datos personales|informacion personal|personal (?:information|details)|contacto|contact|perfil|profile|sobre mi|about(?: me)?|idiomas|languages|aptitudes|habilidades|skills|referencias|references|notas|notes',
  document: `${MINE}(?:cv(?: deportivo| de .*)?|(?:curriculum|curriculo|resume|ficha|informe|report)(?: \\D*)?)|sep|hola|hello|regular season|temporada regular`,
  asCoach: `(?:como|as(?: an?)?) ${COACH}`,
  asPlayer: '(?:como|as(?: an?)?) (?:jugadora?|futbolista|player)',
  international: 'internacional(?:es)?|international|country',
  subheading:
    '(?:wo)?men s (?:\\w+ )?(?:\\w+ball|soccer|futsal|hockey|athletics)|club|team|equipo|nacional(?:es)?|national|domestic|colectiv[oa]s?|college|regional(?:es)?',
});

type Title = NonNullable<ReturnType<typeof titleNamed>>;

const SECTIONS: Partial<Record<Title, Section>> = {
  qualifications: { kind: 'qualification' },
  individual: { kind: 'trophy', result: 'individual' },
  mixed: { kind: 'trophy', mixed: true },
  feats: { kind: 'trophy', mixed: true },
  trophies: { kind: 'trophy' },
  runnersUp: { kind: 'trophy', result: 'runner_up' },
  appearances: { kind: 'trophy', tookPart: true },
  records: { kind: 'trophy', mixed: true, records: true },
  selections: { kind: 'club', spellType: 'selection' },
  loans: { kind: 'club', spellType: 'loan' },
  coaching: { kind: 'club', role: 'coach' },
  clubs: { kind: 'club' },
  statistics: { kind: 'club' },
  aside: {},
  asCoach: { kind: 'club', role: 'coach' },
  asPlayer: { kind: 'club' },
  international: { kind: 'club', spellType: 'selection' },
};

/** Inside a list of honours these only sort its trophies. */
const SORTS_HONOURS: (Title | undefined)[] = ['asCoach', 'asPlayer', 'international', 'subheading'];
const SIDE = /^(?:selecci[oó]n|national team|club|player|manager|coach|jugadora?|entrenadora?):?$/i;

/** "Basketball", "Balonmano femenino", "Head Coach Italy" */
function sortsMedals(text: string): boolean {
  const coached = /^(?:head coach|manager|entrenadora?|seleccionadora?) (?:(?:for|of|de) )?(.+)/i.exec(
    text,
  )?.[1];
  return coached
    ? isNationalSide(coached)
    : Boolean(sportNamed(text.replace(/ (?:femeni|varonil)\w*$/i, '')));
}

/** "Como segundo entrenador", "As an executive:" */
function jobSection(text: string): Section | undefined {
  const job = /^(?:como|as(?: an?)?) (\D{3,40}?):?$/i.exec(text)?.[1];
  // With a capital, the line goes on to name a club.
  if (!job || (/ \p{Lu}/u.test(job) && !text.endsWith(':'))) return undefined;
  const role = staffNamed(job);
  if (role) return { kind: 'club', role };
  return jobNamed(job) === 'staff' ? { kind: 'club', job } : undefined;
}

/** The section that a title opens, or undefined for text that is no known title. */
export function sectionNamed(text: string, current: Section): Section | undefined {
  // A footnote's number is copied right after the last letter, as is the "(s)" of "National team(s)".
  const title = titleNamed(text.replace(/(?<=\p{Ll})(?:\d|\(e?s\))$/u, ''));
  const job = title ? undefined : jobSection(text);
  if (
    current.kind === 'trophy' &&
    (job || SORTS_HONOURS.includes(title) || SIDE.test(text) || sortsMedals(text))
  )
    return { kind: 'trophy', mixed: current.mixed };
  return title ? (SECTIONS[title] ?? { kind: current.kind }) : job;
}

/** `likely` is a total only in a row with no season, since a club may be called "Total Fútbol". */
export const totalNamed = lookUp({
  sure: '(?:(?:career|club|gran|grand) )?(?:sub)?total(?:es|s)?(?: (?:club|carrera|general|en (?:su|la) carrera))?(?: \\d.*)?|suma',
  likely:
    '(?:sub)?total(?:es|s)? .*|.* totals?|career|carrera|overall|all star|\\d+ (?:seasons|yrs|years|temporadas)',
});

/** A caption, a source or a footnote: it may hold a date, but no spell. */
export const remarkNamed = lookUp({
  caption:
    '(?:.* )?(?:(?:correct|accurate|statistics|stats) (?:as (?:of|at)|to)|as of|updated|last update|actualizad[oa]s?|ultima actualizacion|datos (?:a|al|hasta)|a fecha de|appearances (?:and )?goals|caps and goals)(?: .*)?',
  source:
    '(?:(?:\\w+ )?(?:stats|profile)(?: \\w+){0,4} at\\w*|(?:\\d ?)?(?:includ(?:es?|ing)|(?:no )?incluye(?:n|ndo)?)|(?:[a-z]+ ){0,3}signature$|(?:informe |report )?(?:generado|generated)|exportado|exported|impreso|printed|(?:pagina|page) \\d+|https?|www|copyright)(?: .*)?',
  key: 'legend|leyenda|sources?|fuentes?|reference',
  birth:
    '(?:(?:\\w+ ){0,4}nacimiento|nacid[oa]|naci|nacio|born(?= in| on| \\d)|debuted in|last played in|selected by)(?: .*)?',
});

/** The label of a personal detail, as in "Fecha de nacimiento: 3 de mayo de 1998". */
export const detailNamed = lookUp({
  detail:
    'fuentes?|sources?|nombre(?: completo| y apellidos)?|apellidos|apodo|(?:full )?name|(?:(?:fecha|lugar|ano) de )?nacimiento|(?:date|place) of birth|edad|age|altura|estatura|height|peso|weight|nacionalidad|nationality|telefono|tel|movil|celular|phone|e ?mail|correo(?: electronico)?|direccion|address|dni|curp|dorsal|number|numero|pie|pierna \\w+|(?:\\w+ )?draft|(?:\\w+ ){0,3}debut(?: \\w+){0,2}|retirada(?: deportiva)?|(?:pro )?playing career|pro career|anos en activo|\\w+ status|high school|contrato(?: hasta)?|overall',
  // With a year, the line is more likely an entry.
  undatedDetail:
    'posicion|demarcacion|(?:playing )?position|liga|league|(?:club|equipo) actual|current (?:club|team)|college|categoria',
});
