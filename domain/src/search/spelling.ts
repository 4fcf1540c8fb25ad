/** Shorter words are too alike to guess at. */
export const SHORTEST_GUESSED = 4;

const SOUNDS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/[cs]h|t[xc]h?/g, 'C'],
  [/h/g, ''],
  [/c(?=[ei])|z/g, 's'],
  [/qu?|c/g, 'k'],
  [/gu(?=[ei])|[gx]/g, 'j'],
  [/[vw]/g, 'b'],
  [/ll|y/g, 'i'],
  [/C/g, 'c'],
  [/(.)\1+/g, '$1'],
];
const LETTERS = [...'abcdefijklmnoprstu'];

/** A folded word as it sounds in Spanish: the same for gimenez, jimenes and ximenez. */
export const soundOf = (word: string): string =>
  SOUNDS.reduce((sound, [spelling, letter]) => sound.replace(spelling, letter), word);

/** The sounds one slip away: a letter missing, extra or wrong, or two swapped. The first is taken to be right. */
export function slipsOf(sound: string): string[] {
  const slips = new Set<string>();
  for (let at = 1; at <= sound.length; at++) {
    const [head, here, tail] = [sound.slice(0, at), sound.charAt(at), sound.slice(at + 1)];
    slips.add(head + tail).add(head + tail.charAt(0) + here + tail.slice(1));
    for (const letter of LETTERS) slips.add(head + letter + here + tail).add(head + letter + tail);
  }
  return [...slips].filter((slip) => !/(.)\1/.test(slip));
}
