/**
 * What a filter or a criterion of fit asks, as data. The same condition is tested in memory, in SQL and in the
 * search index, so that searches, counts, alerts and ticks cannot disagree.
 */
export type Condition<Field extends string> =
  /** A null among the values stands for a field left empty. */
  | { field: Field; oneOf: (string | null)[] }
  /** Both ends are included. Plain dates compare as text. */
  | { field: Field; min: Bound; max: Bound; orEmpty?: boolean }
  | { not: Condition<Field>[] };

export type Bound = number | string;

/** A field with several values meets a condition when any of them does. */
export type Facts<Field extends string> = Record<Field, Bound | null | (string | null)[]>;

export const is = <Field extends string>(field: Field, ...oneOf: (string | null)[]): Condition<Field> => ({
  field,
  oneOf,
});

export function valuesOf(fact: Facts<string>[string]): Bound[] {
  return (Array.isArray(fact) ? fact : [fact]).filter((value) => value !== null);
}

export function meets<Field extends string>(facts: Facts<Field>, conditions: Condition<Field>[]): boolean {
  return conditions.every((condition) => {
    if ('not' in condition) return !meets(facts, condition.not);
    const values = valuesOf(facts[condition.field]);
    if ('oneOf' in condition)
      return values.length === 0
        ? condition.oneOf.includes(null)
        : values.some((value) => condition.oneOf.includes(value as string));
    return values.length === 0
      ? Boolean(condition.orEmpty)
      : values.some((value) => value >= condition.min && value <= condition.max);
  });
}
