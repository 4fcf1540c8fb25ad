import { Latitude, Longitude } from '../input/fields';

export class PlaceQuery {
  @Latitude() lat!: number;
  @Longitude() lng!: number;
}
