import { Global, Module } from '@nestjs/common';
import { ConversationOpener } from './chat/conversation-opener';
import { CursorSeal } from './common/cursor-seal';
import { Nearby } from './common/nearby';
import { Notifier } from './notifications/notifier';
import { OpenQuota } from './plans/open-quota';
import { Cards } from './profiles/cards';
import { SearchIndex } from './search/search-index';

const services = [Cards, ConversationOpener, CursorSeal, Nearby, Notifier, OpenQuota, SearchIndex];

/** The services that many features call, so that each rule is written once and no two modules import each other. */
@Global()
@Module({ providers: services, exports: services })
export class SharedModule {}
