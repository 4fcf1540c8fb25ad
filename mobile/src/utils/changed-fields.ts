/**
 * What an edit sends, so that it does not undo what another device has changed meanwhile.
 * `companions` names the fields that go along with a changed one.
 */
export function changedFields<Fields extends object>(
  before: Partial<Fields>,
  after: Fields,
  companions: { [Name in keyof Fields]?: (keyof Fields)[] } = {},
): Partial<Fields> {
  const changed = (Object.keys(after) as (keyof Fields)[]).filter(
    (name) => JSON.stringify(after[name] ?? null) !== JSON.stringify(before[name] ?? null),
  );
  const sent = changed.flatMap((name) => [name, ...(companions[name] ?? [])]);
  return Object.fromEntries(sent.map((name) => [name, after[name]])) as Partial<Fields>;
}
