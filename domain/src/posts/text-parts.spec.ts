import fc from 'fast-check';
import { completeMention, mentionBeingTyped, splitText, usernamesIn } from './text-parts';

test.each([
  ['Bien, @Ana_GK. (@bea) @ana_gk', ['ana_gk', 'bea']],
  ['name@ana_gk.es https://example.com/@ana_gk https://example.com/?a=@bea', []],
  ['IG: @juan.perez10 con @juan-carlos y @ana_gk.92', []],
  ['@ana_gk... @bea- @eva. Luego', ['ana_gk', 'bea', 'eva']],
  [`@ab @${'a'.repeat(31)} @begoña`, []],
])('the mentions of %s', (text, usernames) => expect(usernamesIn(text)).toEqual(usernames));

test.each([
  ['(mira https://example.com/a).', ['https://example.com/a']],
  ['http://example.com/Real_(club), ya', ['http://example.com/Real_(club)']],
  [
    'https://example.com/gol⚽🔥 https://example.com/año!🇲🇽',
    ['https://example.com/gol', 'https://example.com/año'],
  ],
  ['javascript:alert(1) ftp://example.com https://...', []],
])('the links of %s', (text, links) => {
  expect(splitText(text).flatMap((part) => (part.kind === 'link' ? [part.text] : []))).toEqual(links);
});

test('the parts join up to the text', () => {
  const text = fc.string({ unit: fc.constantFrom('@', 'ana', ' ', 'https://', '.', ')', '(', 'ñ', '⚽') });
  const rejoins = (typed: string) =>
    splitText(typed)
      .map((part) => part.text)
      .join('') === typed;
  fc.assert(fc.property(text, rejoins), { seed: 1 });
});

test('a mention is completed at the caret', () => {
  expect(mentionBeingTyped('Hola @an y ya', 8)).toBe('an');
  expect(mentionBeingTyped('ana@ex', 6)).toBeNull();
  expect(completeMention('Hola @an y ya', 8, 'ana_gk')).toEqual({ text: 'Hola @ana_gk y ya', caret: 13 });
});
