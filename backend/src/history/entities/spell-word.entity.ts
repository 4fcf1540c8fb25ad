import { Column, Entity, PrimaryColumn } from 'typeorm';
import { BYTE_ORDER } from '../../common/database/word-prefix';
import { OfAccount } from '../../profiles/entities/profile.entity';

/** One word of the name that a spell is searched under, with the marks that must match the same spell. */
@Entity('history_words')
export class SpellWord {
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
  @PrimaryColumn('uuid') entryId!: string;
  @PrimaryColumn('text', { collation: BYTE_ORDER }) word!: string;
  @Column('boolean') federated!: boolean;
  @Column('boolean') confirmed!: boolean;
}
