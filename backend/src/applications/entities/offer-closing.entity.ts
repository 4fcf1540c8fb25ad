import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { OfferRecord } from '../../offers/entities/offer.entity';

/** A closing whose applicants have not all been answered yet. */
@Entity('offer_closings')
export class OfferClosing {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => OfferRecord, { onDelete: 'CASCADE' }) offerId!: string;
  @Column('boolean') rejectRest!: boolean;
  @Column('text', { nullable: true }) message!: string | null;
}
