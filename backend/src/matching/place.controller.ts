import { PlaceQuery } from '@cantera/domain/matching/inputs';
import type { Place } from '@cantera/domain/matching/replies';
import { Controller, Get, Query } from '@nestjs/common';
import { placeAt } from './places';

@Controller()
export class PlaceController {
  /** The outlines weigh 240 KB, so the app asks here instead of carrying them into Search. */
  @Get('place')
  place(@Query() point: PlaceQuery): Place {
    return placeAt(point);
  }
}
