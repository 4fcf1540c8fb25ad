import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('shelved_follows')
@Index('shelved_follows_followee', ['followeeId'])
export class ShelvedFollow {
  @PrimaryColumn('uuid') @OfAccount() followerId!: string;
  @PrimaryColumn('uuid') @OfAccount() followeeId!: string;
  @Column('bigint') createdAt!: number;
}
