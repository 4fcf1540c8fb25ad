/** The statuses that a club sets, in the order of an application's steps. */
export const DECISIONS = ['submitted', 'shortlisted', 'trial', 'signed', 'rejected'] as const;
export type Decision = (typeof DECISIONS)[number];

export const APPLICATION_STATUSES = [...DECISIONS, 'withdrawn'] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

/** Those still waiting for the club's last word. */
export const UNDECIDED: readonly ApplicationStatus[] = ['submitted', 'shortlisted', 'trial'];

/** Those that "reject the rest" rejects. A trial that is arranged stands. */
export const THE_REST: readonly ApplicationStatus[] = ['submitted', 'shortlisted'];

export const TRIAL_ANSWERS = ['accepted', 'declined'] as const;
export type TrialAnswer = (typeof TRIAL_ANSWERS)[number];

export type Party = 'club' | 'applicant';

/** Where an application stands. A signing whose spell has been added to the career is `recorded`. */
type Standing = ApplicationStatus | 'recorded';

/** The statuses that each party can move an application to. Every decision of the club can be undone. */
const TRANSITIONS: Record<Standing, Record<Party, readonly ApplicationStatus[]>> = {
  submitted: { club: DECISIONS, applicant: ['withdrawn'] },
  shortlisted: { club: DECISIONS, applicant: ['withdrawn'] },
  trial: { club: DECISIONS, applicant: ['withdrawn'] },
  signed: { club: DECISIONS, applicant: ['withdrawn'] },
  recorded: { club: DECISIONS, applicant: [] },
  // Withdrawing a rejection would let the applicant apply again.
  rejected: { club: DECISIONS, applicant: [] },
  withdrawn: { club: [], applicant: ['withdrawn'] },
};

interface Movable {
  status: ApplicationStatus;
  spellId: string | null;
}

export function canMove(party: Party, { status, spellId }: Movable, to: ApplicationStatus): boolean {
  return TRANSITIONS[status === 'signed' && spellId ? 'recorded' : status][party].includes(to);
}

/** Whether a status is this party's to set, from any other. */
export const setsStatus = (party: Party, status: ApplicationStatus): boolean =>
  Object.values(TRANSITIONS).some((moves) => moves[party].includes(status));
