import { checkInput, isRecord, type CheckedInput } from './check';
import { fieldsOf, type InputClass } from './registry';

/** A request that is wrong all through is not checked to its end. */
const FAULTS_MAX = 50;

/** As `checkInput` for a request, but yields after each item of a list, however deep. */
export function* checkInSteps<Input extends object>(
  inputClass: InputClass<Input>,
  raw: Record<string, unknown>,
): Generator<void, CheckedInput<Input>> {
  const lists = [...fieldsOf(inputClass)].flatMap(([name, { itemClass, schema }]) => {
    const items = raw[name];
    return itemClass && Array.isArray(items)
      ? { name, itemClass, items, max: schema?.maxItems ?? Infinity }
      : [];
  });
  if (lists.length === 0) return checkInput(inputClass, raw, 'refuse');
  // In place of each list goes one that passes or fails its own rules alike, with nothing inside to check.
  const standIns = lists.map(({ name, items, max }) => {
    const faulty = items.length > max ? Array<null>(max + 1).fill(null) : [null];
    return [name, items.length <= max && items.every(isRecord) ? [] : faulty];
  });
  const { input, faults } = checkInput(inputClass, { ...raw, ...Object.fromEntries(standIns) }, 'refuse');

  for (const { name, itemClass, items } of lists.filter((list) => !faults[list.name])) {
    const checked: object[] = [];
    for (const [index, item] of (items as Record<string, unknown>[]).entries()) {
      if (Object.keys(faults).length >= FAULTS_MAX) break;
      const result = yield* checkInSteps(itemClass, item);
      checked.push(result.input);
      for (const [path, fault] of Object.entries(result.faults)) faults[`${name}.${index}.${path}`] = fault;
      yield;
    }
    Object.assign(input, { [name]: checked });
  }
  return { input, faults };
}
