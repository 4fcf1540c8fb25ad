import { remembering } from '../text';
import { INITIALS, joinedInitials } from './clues';

const AFFIX = new RegExp(`\\b(?:${INITIALS}|club|\\d+|national (?:\\w+ )?team|seleccion(?: de)?)\\b| `, 'g');

/** The names of the clubs of a paste, to know one again under a shorter name: "Köln" for "1. FC Köln". */
export class ClubNames<Value> {
  private readonly whole = new Map<string, Value[]>();
  private readonly cores = new Map<string, Value[]>();
  private readonly words = new Set<string>();
  /** Most pastes never look a name up, so names are filed only when one is. */
  private readonly unfiled: [string, Value][] = [];

  add(name: string, value: Value): void {
    this.unfiled.push([name, value]);
  }

  /** "CD Ribera" is "Ribera", but not "UD Ribera". */
  find(name: string): Value[] {
    this.file();
    const { whole, core } = keysOf(name);
    const alike = core ? (whole === core ? this.cores : this.whole).get(core) : undefined;
    return this.whole.get(whole) ?? alike ?? [];
  }

  /** Whether there are clubs, and none shares a word with the name, as "Olmo City" would with "Olmo". */
  ruleOut(name: string): boolean {
    this.file();
    return this.words.size > 0 && !keysOf(name).words.some((word) => this.words.has(word));
  }

  private file(): void {
    for (const [added, value] of this.unfiled.splice(0)) {
      const { whole, core, words } = keysOf(added);
      listIn(this.whole, whole).push(value);
      listIn(this.cores, core).push(value);
      for (const word of words) this.words.add(word);
    }
  }
}

const keysOf = remembering((name) => {
  const key = joinedInitials(name);
  return {
    whole: key.replaceAll(' ', '') || name,
    core: key.replace(AFFIX, ''),
    words: key.match(/\S{3,}/g) ?? [],
  };
});

function listIn<Value>(lists: Map<string, Value[]>, key: string): Value[] {
  const list = lists.get(key) ?? [];
  lists.set(key, list);
  return list;
}
