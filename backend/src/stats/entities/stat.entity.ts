import type { Sport } from '@cantera/domain/catalog/enums';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('stat_values')
@Index('stat_values_spell', ['spellId'], { where: '"spellId" IS NOT NULL' })
export class Stat {
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
  @PrimaryColumn('uuid') id!: string;
  @Column('text') sport!: Sport;
  /** Null for the total of a whole spell. */
  @Column('text', { nullable: true }) season!: string | null;
  /** The row is hidden while that spell is deleted, and comes back with it. */
  @Column('uuid', { nullable: true }) @ForeignKey('history_entries', 'id', { onDelete: 'CASCADE' }) spellId!:
    string | null;
  @Column('text') metricCode!: string;
  @Column('double precision') value!: number;
}
