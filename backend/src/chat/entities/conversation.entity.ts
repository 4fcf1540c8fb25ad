import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** One per pair of accounts, the lower id first. It has no foreign keys, because it outlives either member. */
@Entity('conversations')
@Index('conversations_pair', ['firstId', 'secondId'], { unique: true })
export class Conversation {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') firstId!: string;
  @Column('uuid') secondId!: string;
  /** The offer of the latest application between the two. */
  @Column('uuid', { nullable: true }) offerId!: string | null;
  @Column('bigint') lastMessageAt!: number;
}
