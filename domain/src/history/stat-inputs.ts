import { IsDefined } from 'class-validator';
import { SPORTS, type Sport } from '../catalog/enums';
import { allOf, Id, ListOf, OneOf, Optional, REQUIRED, saying, Text } from '../input/fields';
import { noteField } from '../input/registry';
import { CatalogCode } from '../profiles/inputs';
import { TYPED_SEASON_MAX } from './limits';

/** Text is left as typed, since only its metric can tell what `2.000` means. */
const Figure = (): PropertyDecorator =>
  allOf(noteField({ schema: { type: 'number' } }), IsDefined(saying(REQUIRED)));

export class TypedFigure {
  @CatalogCode() metricCode!: string;
  @Figure() value!: number | string;
}

/** `readStatLine` holds the rules that span fields. */
export class StatLineInput {
  /** Left out for the total of a whole spell. */
  @Optional() @Text({ max: TYPED_SEASON_MAX }) season?: string | null;
  @ListOf(TypedFigure, 50) values!: TypedFigure[];
}

/** PUT /me/stats: replaces one line's values. An empty list removes the line. */
export class SeasonStatsInput extends StatLineInput {
  @Optional() @Id() spellId?: string | null;
  /** The spell's or else the profile's, unless given. */
  @Optional() @OneOf(SPORTS) sport?: Sport | null;
}
