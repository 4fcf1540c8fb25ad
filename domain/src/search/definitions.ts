import type { Condition } from './conditions';

/** A filter as a person sees it: the parameters that it sets, and what they ask. */
export interface FilterDefinition<Filters, Field extends string, Context> {
  fields: (keyof Filters)[];
  /** Called when any of `fields` is set. Names and distances have none: each is more than a test of one field. */
  asks?: (filters: Filters, context: Context) => Condition<Field>[];
}

type Definitions<Name extends string, Filters, Field extends string, Context> = Record<
  Name,
  FilterDefinition<Filters, Field, Context>
>;

export function filtersInUse<Name extends string, Filters>(
  definitions: Record<Name, { fields: (keyof Filters)[] }>,
  filters: Filters,
): Name[] {
  return (Object.keys(definitions) as Name[]).filter((name) =>
    definitions[name].fields.some((field) => filters[field] !== undefined),
  );
}

export function conditionsOf<Name extends string, Filters, Field extends string, Context>(
  definitions: Definitions<Name, Filters, Field, Context>,
  filters: Filters,
  context: Context,
): Condition<Field>[] {
  return filtersInUse(definitions, filters).flatMap(
    (name) => definitions[name].asks?.(filters, context) ?? [],
  );
}

/** The definition of a filter that asks one field for the value of one parameter. A flag asks for `true`. */
export const asking = <const Parameter extends string, const Field extends string>(
  parameter: Parameter,
  field: Field,
): {
  fields: Parameter[];
  asks: (filters: Partial<Record<Parameter, string | boolean>>) => Condition<Field>[];
} => ({
  fields: [parameter],
  asks: (filters) => [{ field, oneOf: [String(filters[parameter])] }],
});
