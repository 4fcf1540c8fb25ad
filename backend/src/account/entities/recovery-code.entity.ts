import { Column, Entity, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('recovery_codes')
export class RecoveryCode {
  @PrimaryColumn('uuid') @OfAccount() userId!: string;
  @Column('text') codeHash!: string;
}
