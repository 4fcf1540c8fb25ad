import { INITIALS, joinedInitials } from './clues';

const AFFIX = new RegExp(`\\b(?:${INITIALS}|club|\\d+|national (?:\\w+ )?team|seleccion(?: de)?)\\b| `, 'g');

/** The names of the clubs of a paste, to know one again under a shorter name: "Köln" for "1. FC Köln". */
export class ClubNames<Value> {
  private readonly whole = new Map<string, Value[]>();
  private readonly cores = new Map<string, Value[]>();

  add(name: string, value: Value): void {
    const { whole, core } = keysOf(name);
    listIn(this.whole, whole).push(value);
    listIn(this.cores, core).push(value);
  }

  /** "CD Ribera" is "Ribera", but not "UD Ribera". */
  find(name: string): Value[] {
    const { whole, core } = keysOf(name);
    const alike = core ? (whole === core ? this.cores : this.whole).get(core) : undefined;
    return this.whole.get(whole) ?? alike ?? [];
  }
}

function keysOf(name: string): { whole: string; core: string } {
  const key = joinedInitials(name);
  return { whole: key.replaceAll(' ', '') || name, core: key.replace(AFFIX, '') };
}

function listIn<Value>(lists: Map<string, Value[]>, key: string): Value[] {
  const list = lists.get(key) ?? [];
  lists.set(key, list);
  return list;
}
