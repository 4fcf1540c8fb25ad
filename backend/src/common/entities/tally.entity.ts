import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('tallies')
export class Tally {
  /** A digest, since what is counted may be an e-mail or an address. */
  @PrimaryColumn('text') key!: string;
  @Column('integer') hits!: number;
  @Column('bigint') endsAt!: number;
}
