import { REGIONS } from '../../../catalog/regions';
import type { Country } from '../../../catalog/enums';
import { termKey } from '../text';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** Nations that field their own teams, and names that the standard list lacks. */
const OTHER_NATIONS =
  'England,Inglaterra,Scotland,Escocia,Wales,Gales,Northern Ireland,Irlanda del Norte,Republic of Ireland,Holanda,Holland,USA,EE UU,EEUU,Turkey,Czech Republic,Republica Checa,Ivory Coast,Costa de Marfil,Bosnia and Herzegovina,Korea Republic,China PR,Yugoslavia,FR Yugoslavia,Serbia and Montenegro,Soviet Union,URSS,Czechoslovakia,Checoslovaquia,West Germany,East Germany,Great Britain,Macedonia,Catalonia,Basque Country,Euskadi';

const NAME_MAX = 50;

let nations: Map<string, Country | 'abroad'> | undefined;

function listNations(): NonNullable<typeof nations> {
  const listed: NonNullable<typeof nations> = new Map([
    ['esp', 'ES'],
    ['mex', 'MX'],
  ]);
  for (const name of OTHER_NATIONS.split(',')) listed.set(termKey(name), 'abroad');
  for (const language of ['es', 'en']) {
    const names = new Intl.DisplayNames([language], { type: 'region', fallback: 'none' });
    for (const code of LETTERS.flatMap((first) => LETTERS.map((second) => first + second))) {
      const name = names.of(code);
      if (name) listed.set(termKey(name), code === 'ES' || code === 'MX' ? code : 'abroad');
    }
  }
  // These are better known as clubs.
  for (const name of ['monaco', 'granada', 'andorra', 'guadalupe', 'ceuta y melilla']) listed.delete(name);
  return listed;
}

export function nationNamed(text: string): Country | 'abroad' | undefined {
  // Folded, La Cañada would be Canada.
  if (/ñ/i.test(text) && !/espa|breta/i.test(text)) return undefined;
  nations ??= listNations();
  // A flag is copied as its country's name, right before the name itself.
  return nations.get(
    text.length > NAME_MAX ? '' : termKey(text).replace(/^(?:bandera de |flag of )?(.+?)(?: \1)?$/, '$1'),
  );
}

const AGE_GROUP = / (?:(?:sub|u|under) ?\d\d|absoluta|olimpica|olympic|amateur|b|xi|femenin[oa]|women)$/;

/** "España", "México Sub-20". */
export const isNationalSide = (text: string): boolean => {
  const key = termKey(text);
  return nationNamed(AGE_GROUP.test(key) ? key.replace(AGE_GROUP, '') : text) !== undefined;
};

const REGION_NAMES = new Set(REGIONS.map(({ name }) => termKey(name)));

export const isPlace = (text: string): boolean =>
  nationNamed(text) !== undefined || REGION_NAMES.has(termKey(text));

/** "Sevilla, Andalucía, España": where a job was, which a CV gives on a line of its own. */
export function isAddress(pieces: string[]): boolean {
  return pieces.length > 1 && isPlace(pieces.at(-1) ?? '');
}
