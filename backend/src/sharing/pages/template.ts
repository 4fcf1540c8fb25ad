import type { Language } from '@cantera/domain/common/wording';
import { SHARE_PICTURE_PATH } from '@cantera/domain/sharing/paths';
import { initialsOf } from '@cantera/domain/wording/initials';
import { textsIn } from '@cantera/domain/wording/locale';
import Handlebars from 'handlebars';
import type { Page, Row, Section } from './page';
import { STYLES } from './styles';
import { PAGE_TEXTS } from './texts';

export const MOST_PAGE_BYTES = 30_000;

/** Kept for the sections' own tags, and for saying that rows were left out. */
const RESERVED_BYTES = 600;

const compile = <Values>(source: string): ((values: Values) => string) =>
  Handlebars.compile<Values>(source.replace(/\n\s*/g, ''), { knownHelpersOnly: true });

const document = (head: string, main: string): string => `
  <!doctype html><html lang="{{language}}"><head><meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1"><meta name="robots" content="noindex">
  <title>{{title}}</title>${head}<style>${STYLES}</style></head>
  <body><header>Cantera</header><main>${main}</main><footer>{{pitch}}</footer></body></html>`;

const BUTTON = '<a class="button" href="{{button.href}}">{{button.label}}</a>';

const rowHtml = compile<Row>(`
  <li class="d{{depth}}">
  {{#if href}}<a href="{{href}}"><b>{{name}}</b></a>{{else if name}}<b>{{name}}</b>{{/if}}
  {{#if detail}}<small>{{detail}}</small>{{/if}}
  {{#if note}}<p class="text">{{note}}</p>{{/if}}
  {{#each marks}}<span class="{{kind}}">{{label}}</span> {{/each}}
  </li>`);

// `rows` is what `rowHtml` has escaped already.
const pageHtml = compile<object>(
  document(
    `<meta name="description" content="{{summary}}">
    <meta property="og:type" content="website"><meta property="og:site_name" content="Cantera">
    <meta property="og:title" content="{{title}}"><meta property="og:description" content="{{summary}}">
    <meta property="og:url" content="{{url}}"><meta property="og:image" content="{{picture}}">`,
    `<div class="top">
    {{#if owner.thumbnailUrl}}<img class="{{avatarClass}}" src="{{owner.thumbnailUrl}}" alt="">
    {{else}}<div class="{{avatarClass}}" aria-hidden="true">{{initials}}</div>{{/if}}
    <div><h1>{{heading}}</h1><p class="lead">{{subheading}}</p><small>{{place}}</small>
    {{#if owner.verified}}<p class="verified">✓ {{verifiedLabel}}</p>{{/if}}</div>
    </div>
    {{#if notice}}<p class="notice">{{notice}}</p>{{/if}}
    {{#if text}}<p class="text">{{text}}</p>{{/if}}
    <dl class="panel">{{#each facts}}<div><dt>{{label}}</dt><dd>{{value}}</dd></div>{{/each}}</dl>
    {{#each sections}}<section class="panel"><h2>{{title}}</h2><ul>{{{rows}}}</ul></section>{{/each}}
    {{#if more}}<p class="notice">{{more}}</p>{{/if}}
    {{#if legend}}<div>{{#each legend}}<small><span class="{{kind}}">{{label}}</span> {{meaning}}</small>{{/each}}</div>{{/if}}
    ${BUTTON}`,
  ),
);

const refusalHtml = compile<object>(document('', `<h1>{{title}}</h1>${BUTTON}`));

/** Draws rows, in order, for as long as they fit. A section with none is left out. */
function fitSections(
  sections: Section[],
  room: number,
): { drawn: { title: string; rows: string }[]; whole: boolean } {
  let left = room;
  const drawn = sections.map(({ title, rows }) => {
    let html = '';
    for (const row of rows) {
      if (left < 0) break;
      const item = rowHtml(row);
      left -= Buffer.byteLength(item);
      if (left >= 0) html += item;
    }
    return { title, rows: html };
  });
  return { drawn: drawn.filter(({ rows }) => rows), whole: left >= 0 };
}

export function renderPage(page: Page, origin: string, path: string): string {
  const { locale, owner } = page;
  const t = textsIn(PAGE_TEXTS, locale);
  const frame = {
    ...page,
    sections: [],
    language: locale.language,
    url: origin + path,
    picture: origin + (owner.photoUrl ?? SHARE_PICTURE_PATH),
    avatarClass: owner.accountType === 'club' ? 'avatar crest' : 'avatar',
    initials: initialsOf(owner.displayName),
    verifiedLabel: t('verified'),
    pitch: t('pitch'),
  };
  const room = MOST_PAGE_BYTES - RESERVED_BYTES - Buffer.byteLength(pageHtml(frame));
  const { drawn, whole } = fitSections(page.sections, room);
  return pageHtml({ ...frame, sections: drawn, more: !whole && t('more') });
}

export function renderRefusal(title: string, language: Language): string {
  const t = textsIn(PAGE_TEXTS, { language, country: 'ES' });
  return refusalHtml({ language, title, pitch: t('pitch'), button: { href: '/', label: t('home') } });
}
