import { Entity, PrimaryColumn } from 'typeorm';
import { BYTE_ORDER } from '../../common/database/word-prefix';

/**
 * One word under which an account is found, with a copy of its entry's digest. There are about ten an account,
 * so the table is a single index with no foreign key: `SearchIndex` deletes the rows when the account is hidden.
 */
@Entity('search_words', { withoutRowid: true })
export class SearchWord {
  @PrimaryColumn('text', { collation: BYTE_ORDER }) word!: string;
  @PrimaryColumn('uuid') userId!: string;
  /** How many characters the word shares with the account's previous one. "mar" then finds María Martín once. */
  @PrimaryColumn('integer') shared!: number;
  @PrimaryColumn('integer') born!: number;
  @PrimaryColumn('bigint') traits!: number;
  @PrimaryColumn('bigint') nameSketch!: number;
  @PrimaryColumn('bigint') clubSketch!: number;
}
