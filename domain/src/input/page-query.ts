import { allOf, Optional, Text } from './fields';

export const Cursor = (): PropertyDecorator => allOf(Text({ max: 400 }), Optional());

export class PageQuery {
  @Cursor() cursor?: string | null;
}
