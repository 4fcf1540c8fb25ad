import { checkInput, isRecord, type CheckedInput } from '@cantera/domain/input/check';
import { checkInSteps } from '@cantera/domain/input/check-in-steps';
import type { InputClass } from '@cantera/domain/input/registry';
import { paced } from './in-turns';
import { Problem, refuseFaults } from './problem';

function recordOf(raw: unknown): Record<string, unknown> {
  if (isRecord(raw)) return raw;
  throw new Problem(400, 'invalid', { es: 'Envía un objeto JSON.', en: 'Send a JSON object.' });
}

function accepted<Input>({ input, faults }: CheckedInput<Input>): Input {
  refuseFaults(faults);
  return input;
}

/** Gives the tidied input of a request, a socket event or a command, or throws a 400 that names each field. */
export const parseInput = <Input extends object>(inputClass: InputClass<Input>, raw: unknown = {}): Input =>
  accepted(checkInput(inputClass, recordOf(raw), 'refuse'));

/** The same for a body, whose lists may be long enough to hold up other requests. */
export const parseBody = async <Input extends object>(
  inputClass: InputClass<Input>,
  raw: unknown = {},
): Promise<Input> => accepted(await paced(checkInSteps(inputClass, recordOf(raw))));
