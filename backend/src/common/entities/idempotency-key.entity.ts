import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('idempotency_keys')
@Index('idempotency_keys_end', ['endsAt'])
export class IdempotencyKey {
  @PrimaryColumn('uuid') @ForeignKey('profiles', 'userId', { onDelete: 'CASCADE' }) userId!: string;
  @PrimaryColumn('text') key!: string;
  /** A digest of the route and the body. */
  @Column('text') request!: string;
  /** Null only inside the transaction that creates the thing. */
  @Column('text', { nullable: true }) createdId!: string | null;
  @Column('bigint') endsAt!: number;
}
