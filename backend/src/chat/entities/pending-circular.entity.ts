import { Column, Entity, PrimaryColumn } from 'typeorm';
import { OfAccount } from '../../profiles/entities/profile.entity';

/** A text that some chats have yet to get. */
@Entity('pending_circulars')
export class PendingCircular {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @OfAccount() senderId!: string;
  @Column('simple-json') conversationIds!: string[];
  @Column('text') body!: string;
}
