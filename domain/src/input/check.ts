import { validateSync, type ValidationError } from 'class-validator';
import type { Wording } from '../common/wording';
import { fieldsOf, type FieldFacts, type InputClass } from './registry';

export type FieldFaults = Record<string, Wording>;

export interface CheckedInput<Input> {
  /** The declared fields, tidied: trimmed, with numbers and flags read from text. */
  input: Input;
  /** Empty when the input is valid. */
  faults: FieldFaults;
}

const INVALID: Wording = { es: 'Este valor no es válido.', en: 'This value is not valid.' };
const UNKNOWN_FIELD: Wording = {
  es: 'Este campo no se admite aquí.',
  en: 'This field is not accepted here.',
};

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Checks a request on the server and a form in the app. Forms ignore undeclared fields; requests refuse them. */
export function checkInput<Input extends object>(
  inputClass: InputClass<Input>,
  raw: object,
  undeclared: 'ignore' | 'refuse' = 'ignore',
): CheckedInput<Input> {
  const strays: string[] = [];
  const input = tidy(inputClass, raw, '', strays);
  const errors = validateSync(input, { stopAtFirstError: true });
  const refused = undeclared === 'refuse' ? strays.slice(0, 10) : [];
  const faults = [...faultsOf(errors, ''), ...refused.map((path) => [path, UNKNOWN_FIELD] as const)];
  return { input, faults: Object.fromEntries(faults) };
}

function tidy<Input extends object>(
  inputClass: InputClass<Input>,
  raw: object,
  path: string,
  strays: string[],
): Input {
  const fields = fieldsOf(inputClass);
  const input = new inputClass();
  for (const [name, value] of Object.entries(raw) as [string, unknown][]) {
    const facts = fields.get(name);
    if (!facts) strays.push(path + name);
    else if (value !== undefined)
      Object.assign(input, { [name]: tidyValue(facts, value, path + name, strays) });
  }
  return input;
}

function tidyValue(facts: FieldFacts, value: unknown, path: string, strays: string[]): unknown {
  const { itemClass, schema } = facts;
  if (itemClass && schema?.type === 'object')
    return isRecord(value) ? tidy(itemClass, value, `${path}.`, strays) : value;
  if (!itemClass || !Array.isArray(value)) return facts.tidy ? facts.tidy(value) : value;
  // One item past the limit is enough to refuse the list.
  return value
    .slice(0, (schema?.maxItems ?? Infinity) + 1)
    .map((item, index) => (isRecord(item) ? tidy(itemClass, item, `${path}.${index}.`, strays) : null));
}

function faultsOf(errors: ValidationError[], path: string): (readonly [string, Wording])[] {
  return errors.flatMap(({ property, constraints, contexts, children = [] }) =>
    constraints
      ? [[path + property, (Object.values(contexts ?? {})[0] as Wording | undefined) ?? INVALID] as const]
      : faultsOf(children, `${path}${property}.`),
  );
}
