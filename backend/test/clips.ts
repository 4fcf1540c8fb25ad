import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const clipPath = (name: string) => join(__dirname, 'clips', name);

export const clip = (name: string) => readFileSync(clipPath(name));
