import type { InputClass } from '@cantera/domain/input/registry';
import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { parseBody, parseInput } from '../parse-input';

/** Every `@Body()` and `@Query()` is an input class from the domain. */
export class InputPipe implements PipeTransform {
  transform(raw: unknown, { type, metatype }: ArgumentMetadata): unknown {
    if (type === 'body') return parseBody(metatype as InputClass, raw);
    return type === 'query' ? parseInput(metatype as InputClass, raw) : raw;
  }
}
