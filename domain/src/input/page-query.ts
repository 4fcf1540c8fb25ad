import { Optional, Text } from './fields';

export class PageQuery {
  @Optional() @Text({ max: 400 }) cursor?: string | null;
}
