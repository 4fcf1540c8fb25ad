import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { OfferRecord } from '../../offers/entities/offer.entity';

/** An offer whose audience has not all been told. */
@Entity('pending_alerts')
export class PendingAlert {
  @PrimaryColumn('uuid') @ForeignKey(() => OfferRecord, { onDelete: 'CASCADE' }) offerId!: string;
  @Column('bigint') publishedAt!: number;
}
