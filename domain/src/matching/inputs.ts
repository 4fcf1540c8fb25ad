import { IsDefined, IsObject } from 'class-validator';
import { allOf, Latitude, Longitude, OneOf, Optional, REQUIRED, saying, Text } from '../input/fields';
import { noteField } from '../input/registry';
import { SEARCH_NAME_MAX } from './limits';

export const SEARCH_TARGETS = ['people', 'offers'] as const;
export type SearchTarget = (typeof SEARCH_TARGETS)[number];

/** Which parameters are valid depends on the target, so the server checks them afterwards. */
const RouteParameters = (): PropertyDecorator =>
  allOf(
    noteField({ schema: { type: 'object' } }),
    IsDefined(saying(REQUIRED)),
    IsObject(saying({ es: 'Debe ser un objeto.', en: 'Must be an object.' })),
  );

export class SavedSearchInput {
  @OneOf(SEARCH_TARGETS) target!: SearchTarget;
  /** The parameters of `GET /search` or `GET /offers`, without a cursor. */
  @RouteParameters() query!: object;
  @Optional() @Text({ max: SEARCH_NAME_MAX }) name?: string | null;
}

export class PlaceQuery {
  @Latitude() lat!: number;
  @Longitude() lng!: number;
}
