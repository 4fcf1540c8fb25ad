import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

@Entity('blocks')
@Index('blocks_blocked', ['blockedId', 'blockerId'])
export class Block {
  @PrimaryColumn('uuid') @OfAccount() blockerId!: string;
  @PrimaryColumn('uuid') @OfAccount() blockedId!: string;
  @Column('bigint') createdAt!: number;
}
