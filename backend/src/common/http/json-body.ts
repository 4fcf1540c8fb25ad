import { json, type RequestHandler } from 'express';
import { Problem } from '../problem';

/** Twice the largest import. */
const MAX_VALUES = 60_000;
const MAX_FIELD_NAMES = 200;

const [QUOTE, BACKSLASH, COLON, COMMA, BRACKET, BRACE] = Buffer.from('"\\:,[{');

const tooComplex = (): Problem =>
  new Problem(400, 'too_complex', {
    es: `La petición debe estar en UTF-8 y no superar los ${MAX_VALUES} valores ni los ${MAX_FIELD_NAMES} nombres de campo.`,
    en: `The request must be UTF-8, with up to ${MAX_VALUES} values and ${MAX_FIELD_NAMES} field names.`,
  });

/** Parsing cannot pause, and a megabyte of tiny values or of different names takes tenths of a second. */
function checkShape(bytes: Buffer): void {
  const names = new Set<string>();
  let [values, colons, opened, closed] = [0, 0, 0, 0];
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      opened = ++index;
      while (index < bytes.length && bytes[index] !== QUOTE) index += bytes[index] === BACKSLASH ? 2 : 1;
      closed = index;
    } else if (byte === COLON) {
      names.add(bytes.toString('latin1', opened, closed));
      opened = closed;
      colons++;
    } else if (byte === COMMA || byte === BRACKET || byte === BRACE) values++;
    if (Math.max(values, colons) > MAX_VALUES || names.size > MAX_FIELD_NAMES) throw tooComplex();
  }
}

export const jsonBody = (megabytes: number): RequestHandler =>
  json({
    limit: `${megabytes}mb`,
    verify: (_request, _response, bytes, encoding) => {
      if (encoding !== 'utf-8') throw tooComplex();
      checkShape(bytes);
    },
  });
