import {
  ArrayMaxSize,
  ArrayNotEmpty,
  IsArray,
  IsBoolean,
  IsDefined,
  IsEmail,
  IsIn,
  IsInt,
  IsISO8601,
  IsNumber,
  IsObject,
  IsOptional,
  IsString,
  IsUUID,
  Matches,
  Max,
  maxLength,
  Min,
  minLength,
  NotContains,
  ValidateBy,
  ValidateIf,
  ValidateNested,
  type ValidationOptions,
} from 'class-validator';
import type { Wording } from '../common/wording';
import { fieldsOf, noteField, type FieldFacts, type InputClass } from './registry';

/** Attaches the message that `checkInput` gives when a class-validator rule fails. */
export const saying = (context: Wording): ValidationOptions => ({ context });

export const REQUIRED: Wording = { es: 'Rellena este campo.', en: 'Fill in this field.' };
export const NOT_AN_OPTION: Wording = { es: 'Elige una de las opciones.', en: 'Choose one of the options.' };
export const NOT_WHOLE: Wording = { es: 'Escribe un número entero.', en: 'Enter a whole number.' };
const NOT_TEXT: Wording = { es: 'Debe ser un texto.', en: 'Must be text.' };
const NOT_A_LIST: Wording = { es: 'Debe ser una lista.', en: 'Must be a list.' };
const NOT_AN_ID: Wording = { es: 'No es un identificador válido.', en: 'Not a valid identifier.' };
const NOT_A_DATE: Wording = {
  es: 'Escribe una fecha real como año-mes-día, por ejemplo 2004-03-27.',
  en: 'Enter a real date as year-month-day, such as 2004-03-27.',
};

/** Rules run in the order given, and the first that fails gives the message. */
export function allOf(...decorators: PropertyDecorator[]): PropertyDecorator {
  return (target, property) => decorators.forEach((decorate) => decorate(target, property));
}

const field = (facts: FieldFacts, ...rules: PropertyDecorator[]): PropertyDecorator =>
  allOf(noteField(facts), IsDefined(saying(REQUIRED)), ...rules);

/** Forms and query strings carry every value as text, and blank text means no value. */
const fromText =
  (read: (text: string) => unknown = (text) => text) =>
  (raw: unknown): unknown => {
    if (typeof raw !== 'string') return raw;
    const text = raw.trim();
    return text === '' ? null : read(text);
  };

const readNumber = fromText((text) =>
  /^[-+]?\d+([.,]\d+)?(e[-+]?\d+)?$/.test(text) ? Number(text.replace(',', '.')) : text,
);
const readLowerCase = fromText((text) => text.toLowerCase());

/** May be left out, or cleared with null or blank text. */
export const Optional = (): PropertyDecorator => allOf(noteField({ presence: 'optional' }), IsOptional());

/** May be left out, but not cleared. */
export const Omittable = (): PropertyDecorator =>
  allOf(
    noteField({ presence: 'omittable' }),
    ValidateIf((_input, value) => value !== undefined),
  );

interface TextOptions {
  max: number;
  min?: number;
  /** Text is trimmed unless this says otherwise. */
  tidy?: 'none' | 'lowerCase';
}

function textRule(name: string, holds: (text: string) => boolean, fault: Wording): PropertyDecorator {
  const validate = (value: unknown): boolean => typeof value === 'string' && holds(value);
  return ValidateBy({ name, validator: { validate, defaultMessage: () => fault.en } }, saying(fault));
}

export function Text({ max, min = 1, tidy }: TextOptions): PropertyDecorator {
  return field(
    {
      schema: { type: 'string', minLength: min, maxLength: max },
      tidy: tidy === 'none' ? undefined : tidy === 'lowerCase' ? readLowerCase : fromText(),
    },
    IsString(saying(NOT_TEXT)),
    // Counting characters is slow, and one takes at most 3 units of `length`.
    textRule(
      'minLength',
      (text) => text.length >= 3 * min || minLength(text, min),
      min === 1 ? REQUIRED : { es: `Usa al menos ${min} caracteres.`, en: `Use at least ${min} characters.` },
    ),
    textRule('maxLength', (text) => text.length <= max || maxLength(text, max), {
      es: `Usa como máximo ${max} caracteres.`,
      en: `Use at most ${max} characters.`,
    }),
    // PostgreSQL cannot store NUL, and UTF-8 cannot hold half of a surrogate pair.
    NotContains('\0', saying(UNSTORABLE)),
    Matches(/^\P{Cs}*$/u, saying(UNSTORABLE)),
  );
}
const UNSTORABLE: Wording = {
  es: 'Contiene un carácter que no se puede guardar.',
  en: 'Contains a character that cannot be stored.',
};

export const Email = (): PropertyDecorator =>
  allOf(
    Text({ max: 254, tidy: 'lowerCase' }),
    IsEmail(
      {},
      saying({ es: 'Escribe un correo como ana@ejemplo.com.', en: 'Enter an e-mail like ana@example.com.' }),
    ),
  );

export const OneOf = (values: readonly string[]): PropertyDecorator =>
  field({ schema: { type: 'string', enum: values }, tidy: fromText() }, IsIn(values, saying(NOT_AN_OPTION)));

export const ManyOf = (values: readonly string[]): PropertyDecorator =>
  field(
    { schema: { type: 'array', items: { type: 'string', enum: values } } },
    IsArray(saying(NOT_A_LIST)),
    IsIn(values, { each: true, ...saying(NOT_AN_OPTION) }),
  );

export const Id = (): PropertyDecorator =>
  field(
    { schema: { type: 'string', format: 'uuid' }, tidy: readLowerCase },
    IsUUID('loose', saying(NOT_AN_ID)),
  );

export const CalendarDate = (): PropertyDecorator =>
  field(
    { schema: { type: 'string', format: 'date' }, tidy: fromText() },
    Matches(/^[12]\d{3}-\d\d-\d\d$/, saying(NOT_A_DATE)),
    IsISO8601({ strict: true }, saying(NOT_A_DATE)),
  );

export const Flag = (): PropertyDecorator =>
  field(
    {
      schema: { type: 'boolean' },
      tidy: fromText((text) => (/^(true|false)$/.test(text) ? text === 'true' : text)),
    },
    IsBoolean(saying({ es: 'Debe ser true o false.', en: 'Must be true or false.' })),
  );

interface Range {
  min: number;
  max: number;
}

export const outOfRange = ({ min, max }: Range): Wording => ({
  es: `Debe estar entre ${min} y ${max}.`,
  en: `Must be between ${min} and ${max}.`,
});

function numberField(
  type: 'integer' | 'number',
  { min, max }: Range,
  isNumber: PropertyDecorator,
): PropertyDecorator {
  const tooFar = saying(outOfRange({ min, max }));
  return field(
    { schema: { type, minimum: min, maximum: max }, tidy: readNumber },
    isNumber,
    Min(min, tooFar),
    Max(max, tooFar),
  );
}

export const Whole = (range: Range): PropertyDecorator =>
  numberField('integer', range, IsInt(saying(NOT_WHOLE)));

export const Decimal = (range: Range): PropertyDecorator =>
  numberField('number', range, IsNumber({}, saying({ es: 'Escribe un número.', en: 'Enter a number.' })));

export const Latitude = (): PropertyDecorator => Decimal({ min: -90, max: 90 });
export const Longitude = (): PropertyDecorator => Decimal({ min: -180, max: 180 });

const AtMost = (max: number): PropertyDecorator =>
  ArrayMaxSize(max, saying({ es: `Envía como máximo ${max} elementos.`, en: `Send at most ${max} items.` }));

export const Ids = (max: number): PropertyDecorator =>
  field(
    {
      schema: { type: 'array', maxItems: max, items: { type: 'string', format: 'uuid' } },
      // One item past the limit is enough to refuse the list.
      tidy: (raw) => (Array.isArray(raw) ? raw.slice(0, max + 1).map(readLowerCase) : raw),
    },
    IsArray(saying(NOT_A_LIST)),
    ArrayNotEmpty(saying(REQUIRED)),
    AtMost(max),
    IsUUID('loose', { each: true, ...saying(NOT_AN_ID) }),
  );

export const Nested = (itemClass: InputClass): PropertyDecorator =>
  field(
    { schema: { type: 'object' }, itemClass },
    IsObject(saying({ es: 'Debe ser un objeto.', en: 'Must be an object.' })),
    ValidateNested(),
  );

export const ListOf = (itemClass: InputClass, max: number): PropertyDecorator =>
  field(
    { schema: { type: 'array', maxItems: max }, itemClass },
    IsArray(saying(NOT_A_LIST)),
    AtMost(max),
    IsObject({
      each: true,
      ...saying({ es: 'Cada elemento debe ser un objeto.', en: 'Each item must be an object.' }),
    }),
    ValidateNested(),
  );

/** The same fields for a PATCH: any may be left out. */
export function changesTo<Input extends object>(inputClass: InputClass<Input>): InputClass<Partial<Input>> {
  class Changes extends (inputClass as InputClass) {}
  for (const [name, facts] of fieldsOf(inputClass)) {
    if (!facts.presence) Omittable()(Changes.prototype, name);
  }
  return Changes;
}
