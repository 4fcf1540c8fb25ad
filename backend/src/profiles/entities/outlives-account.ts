import { ForeignKey } from 'typeorm';
import { Profile } from './profile.entity';

/** A column that names an account, and becomes null when that account is erased. */
export const OutlivesAccount = (): PropertyDecorator => ForeignKey(() => Profile, { onDelete: 'SET NULL' });
