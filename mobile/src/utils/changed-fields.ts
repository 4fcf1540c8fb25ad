/** What an edit sends, so that it does not undo what another device has changed meanwhile. */
export function changedFields<Fields extends object>(
  before: Partial<Fields>,
  after: Fields,
): Partial<Fields> {
  const differs = ([name, value]: [string, unknown]): boolean =>
    JSON.stringify(value ?? null) !== JSON.stringify(before[name as keyof Fields] ?? null);
  return Object.fromEntries(Object.entries(after).filter(differs)) as Partial<Fields>;
}
