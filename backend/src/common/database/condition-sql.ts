import type { Condition } from '@cantera/domain/search/conditions';
import sql, { join, type Sql } from 'sql-template-tag';

/** The SQL expressions that hold each field's values. */
export type FieldColumns<Field extends string> = Record<Field, Sql[]>;

/** `meets`, in SQL. */
export function conditionSql<Field extends string>(
  columns: FieldColumns<Field>,
  conditions: Condition<Field>[],
): Sql {
  const each = conditions.map((condition) => {
    if ('not' in condition) return sql`(${conditionSql(columns, condition.not)}) IS NOT TRUE`;
    const values = columns[condition.field];
    const isEmpty = join(
      values.map((value) => sql`${value} IS NULL`),
      ' AND ',
    );
    if ('min' in condition) {
      const within = values.map((value) => sql`${value} BETWEEN ${condition.min} AND ${condition.max}`);
      return anyOf(condition.orEmpty ? [...within, isEmpty] : within);
    }
    const wanted = condition.oneOf.filter((value) => value !== null);
    const equal = wanted.length > 0 ? values.map((value) => sql`${value} IN (${join(wanted)})`) : [];
    return anyOf(condition.oneOf.includes(null) ? [...equal, isEmpty] : equal);
  });
  return each.length > 0 ? join(each, ' AND ') : sql`TRUE`;
}

const anyOf = (tests: Sql[]): Sql => (tests.length > 0 ? sql`(${join(tests, ' OR ')})` : sql`FALSE`);
