import type { TrustMark } from '@cantera/domain/wording/entry-wording';
import type { Locale } from '@cantera/domain/wording/locale';
import type { PageOwner } from '../shared-things';

export type Mark = TrustMark & { meaning?: string };

/** An entry, an offer, or one season's figures. */
export interface Row {
  name?: string;
  href?: string;
  detail: string;
  note?: string | null;
  marks?: Mark[];
  /** How far it is nested. */
  depth: number;
}

export interface Section {
  title: string;
  rows: Row[];
}

/** All that a public page says. Every text is plain, and the template escapes it. */
export interface Page {
  locale: Locale;
  owner: PageOwner;
  heading: string;
  subheading: string;
  place: string;
  /** For the browser's tab and a link's preview. */
  title: string;
  summary: string;
  notice?: string;
  text?: string | null;
  facts: { label: string; value: string }[];
  sections: Section[];
  legend?: Mark[];
  /** Opens the same thing in the app. */
  button: { href: string; label: string };
}
