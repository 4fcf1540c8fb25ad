export type InputClass<Input extends object = object> = new () => Input;

export interface FieldSchema {
  type: 'string' | 'integer' | 'number' | 'boolean' | 'array' | 'object';
  format?: string;
  enum?: readonly string[];
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  maxItems?: number;
  items?: FieldSchema;
}

/** What class-validator does not keep about a field: how to tidy it and how to document it. */
export interface FieldFacts {
  schema?: FieldSchema;
  tidy?: (raw: unknown) => unknown;
  /** The class of a list's items, or of a nested object. */
  itemClass?: InputClass;
  presence?: 'optional' | 'omittable';
}

const declared = new Map<unknown, Map<string, FieldFacts>>();

export function noteField(facts: FieldFacts): PropertyDecorator {
  return ({ constructor }, property) => {
    const fields = declared.get(constructor) ?? new Map(fieldsOf(constructor as InputClass));
    declared.set(constructor, fields.set(String(property), { ...fields.get(String(property)), ...facts }));
  };
}

/** The fields of an input class, inherited ones included. */
export function fieldsOf(inputClass: InputClass | null): ReadonlyMap<string, FieldFacts> {
  if (!inputClass) return new Map();
  return declared.get(inputClass) ?? fieldsOf(Object.getPrototypeOf(inputClass) as InputClass | null);
}

export function inputClasses(): InputClass[] {
  return [...declared.keys()] as InputClass[];
}
