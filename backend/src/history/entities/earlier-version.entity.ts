import type { EntryFacts } from '@cantera/domain/history/replies';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { StoredEntry } from './stored-entry.entity';

/** What an entry said before an edit. */
@Entity('history_versions')
export class EarlierVersion {
  @PrimaryColumn('uuid') @ForeignKey(() => StoredEntry, { onDelete: 'CASCADE' }) entryId!: string;
  @PrimaryColumn('integer') version!: number;
  @Column('simple-json') facts!: EntryFacts;
  @Column('bigint') savedAt!: number;
}
