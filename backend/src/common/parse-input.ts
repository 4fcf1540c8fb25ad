import { checkInput, isRecord } from '@cantera/domain/input/check';
import type { InputClass } from '@cantera/domain/input/registry';
import { Problem, refuseFaults } from './problem';

/** Gives the tidied input of a request, a socket event or a command, or throws a 400 that names each field. */
export function parseInput<Input extends object>(inputClass: InputClass<Input>, raw: unknown = {}): Input {
  if (!isRecord(raw)) {
    throw new Problem(400, 'invalid', { es: 'Envía un objeto JSON.', en: 'Send a JSON object.' });
  }
  const { input, faults } = checkInput(inputClass, raw, 'refuse');
  refuseFaults(faults);
  return input;
}
