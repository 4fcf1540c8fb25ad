import type { Sport } from '@cantera/domain/catalog/enums';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('stats')
export class Stat {
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
  @PrimaryColumn('text') sport!: Sport;
  @PrimaryColumn('text') season!: string;
  @PrimaryColumn('text') metricCode!: string;
  @Column('uuid') id!: string;
  @Column('double precision') value!: number;
}
