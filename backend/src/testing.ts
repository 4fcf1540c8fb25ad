// What the test harness needs, from the source under Jest and from the build in the browser tests.
export { AccessTokens } from './auth/access-tokens';
export { AccountsService } from './auth/accounts.service';
export { Database } from './common/database/database';
export { Config } from './config/config';
export { ProfileEvents } from './profiles/profile-events';
export { startServer } from './server';
