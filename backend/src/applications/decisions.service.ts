import type { ApplicationChange, DecisionsInput } from '@cantera/domain/applications/inputs';
import type { Application } from '@cantera/domain/applications/replies';
import { canMove, setsStatus } from '@cantera/domain/applications/statuses';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Circulars } from '../chat/circulars';
import { Database } from '../common/database/database';
import { isOneOf } from '../common/database/lists';
import { notAllowed } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { SignedSpells } from '../history/signed-spells';
import { Notifier } from '../notifications/notifier';
import type { SummaryRow } from '../offers/offer-rows';
import { ApplicationAccess, partyOf } from './application-access';
import { toApplication, type ApplicationRow } from './application-rows';
import { planMove } from './moves';
import { cannotMove, notOfThisOffer } from './refusals';

/** Changes of status, for one application or for many, by the same rules and the same few statements. */
@Injectable()
export class DecisionsService {
  constructor(
    private readonly db: Database,
    private readonly access: ApplicationAccess,
    private readonly spells: SignedSpells,
    private readonly circulars: Circulars,
    private readonly notifier: Notifier,
  ) {}

  changeOne(viewer: Viewer, id: string, change: ApplicationChange): Promise<Application> {
    return this.db.transaction(async () => {
      const { offer, row } = await this.access.lock(viewer, id);
      const [moved] = await this.move(viewer, offer, [row], change);
      return toApplication({ ...row, ...moved });
    });
  }

  /** All or nothing. A repeat changes nothing, and so does not send the message again. */
  decideMany(
    club: Viewer,
    offerId: string,
    { applicationIds, message, ...change }: DecisionsInput,
  ): Promise<void> {
    return this.db.transaction(async () => {
      const offer = await this.access.lockOwnOffer(club, offerId);
      const rows = await this.access.received(club, offerId, applicationIds);
      const known = new Set(rows.map(({ applicationId }) => applicationId));
      const strays = applicationIds.filter((id) => !known.has(id));
      if (strays.length > 0) throw notOfThisOffer(strays);

      const moved = await this.move(club, offer, rows, change);
      const chats = rows.map(({ conversationId }) => conversationId);
      if (message && moved.length > 0) await this.circulars.send(club, chats, message);
    });
  }

  /** Gives the new values of each application that changed. */
  private async move(
    actor: Viewer,
    offer: SummaryRow,
    rows: ApplicationRow[],
    change: ApplicationChange,
  ): Promise<Partial<ApplicationRow>[]> {
    const { status } = change;
    const party = partyOf(actor);
    if (!setsStatus(party, status)) throw notAllowed();
    const stuck = rows.filter(
      ({ applicationStatus, spellId }) => !canMove(party, { status: applicationStatus, spellId }, status),
    );
    if (stuck.length > 0) throw cannotMove(party, stuck);
    const { changed, alsoSet } = planMove({ ...change, actor, offer, rows });
    if (changed.length === 0) return [];

    await this.undoSignings(offer.clubId, changed);
    const ids = changed.map(({ applicationId }) => applicationId);
    // Deleting an account withdraws its applications without locking their offers.
    const moved = await this.db.all<Partial<ApplicationRow>>(sql`
      UPDATE applications
      SET "seenAt" = COALESCE("seenAt", ${party === 'club' ? actor.now : null}), status = ${status} ${alsoSet}
      WHERE ${isOneOf(this.db, 'id', ids)} AND status <> 'withdrawn'
      RETURNING status AS "applicationStatus", "seenAt", trial, "trialAnswer", "trialRevision", signing`);
    await this.notifier.sendMany(
      actor,
      changed.map(({ applicationId, applicantId, applicationStatus }) => ({
        recipientId: party === 'club' ? applicantId : offer.clubId,
        type: 'status',
        targetId: applicationId,
        detail: {
          offerId: offer.id,
          status,
          ...(status === 'trial' && applicationStatus === 'trial' && { news: 'trialChanged' }),
        },
      })),
    );
    return moved;
  }

  /** In the order of the accounts that it locks. */
  private async undoSignings(clubId: string, leaving: ApplicationRow[]): Promise<void> {
    const signed = leaving.filter(({ applicationStatus }) => applicationStatus === 'signed');
    for (const { applicantId, spellId } of signed.sort((a, b) => (a.applicantId < b.applicantId ? -1 : 1)))
      if (spellId) await this.spells.takeConfirmationBack(clubId, applicantId, spellId);
  }
}
