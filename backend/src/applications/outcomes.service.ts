import type { TrialAnswerInput } from '@cantera/domain/applications/inputs';
import type { Application } from '@cantera/domain/applications/replies';
import type { Language } from '@cantera/domain/common/wording';
import type { HistoryEntry } from '@cantera/domain/history/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { HistoryStore } from '../history/history-store';
import { SignedSpells } from '../history/signed-spells';
import { Notifier } from '../notifications/notifier';
import { ApplicationAccess } from './application-access';
import { signingOf, toApplication } from './application-rows';
import { noTrial, notSigned, trialChanged } from './refusals';
import { calendarOf } from './trial-calendar';

/** What an applicant does with a trial or a signing. */
@Injectable()
export class OutcomesService {
  constructor(
    private readonly db: Database,
    private readonly access: ApplicationAccess,
    private readonly spells: SignedSpells,
    private readonly history: HistoryStore,
    private readonly notifier: Notifier,
  ) {}

  /** The answer can change until the trial starts. */
  answerTrial(applicant: Viewer, id: string, { answer, revision }: TrialAnswerInput): Promise<Application> {
    return this.db.transaction(async () => {
      const { row } = await this.access.lock(applicant, id);
      const { status, trial, offerId } = toApplication(row);
      if (status !== 'trial' || !trial || Date.parse(trial.startsAt) <= applicant.now) throw noTrial();
      if (revision && revision !== trial.revision) throw trialChanged();
      if (answer !== trial.answer) {
        await this.db.run(sql`UPDATE applications SET "trialAnswer" = ${answer} WHERE id = ${id}`);
        const detail = { offerId, status, news: answer };
        await this.notifier.send(applicant, row.otherId, { type: 'status', targetId: id, detail });
      }
      return toApplication({ ...row, trialAnswer: answer });
    });
  }

  async trialCalendar(viewer: Viewer, id: string, language: Language): Promise<string> {
    const row = await this.access.read(viewer, id);
    const trial = found(toApplication(row).trial);
    const { otherName: withWhom, offerTitle } = row;
    return calendarOf({ applicationId: id, trial, withWhom, offerTitle, now: viewer.now }, language);
  }

  addSpell(applicant: Viewer, id: string): Promise<HistoryEntry> {
    return this.db.transaction(async () => {
      const { row } = await this.access.lock(applicant, id);
      if (row.spellId) return this.spells.again(applicant, row.spellId);
      const signing = signingOf(row);
      if (!signing) throw notSigned();
      const club = { id: row.otherId, displayName: row.otherName, verified: Boolean(row.otherVerified) };
      const spell = await this.spells.add(applicant, club, signing);
      await this.db.run(sql`UPDATE applications SET "spellId" = ${spell.id} WHERE id = ${id}`);
      return spell;
    });
  }

  spell(applicant: Viewer, spellId: string): Promise<HistoryEntry> {
    return this.history.entry(applicant.id, spellId);
  }
}
