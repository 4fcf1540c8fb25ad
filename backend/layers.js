/** The folders of `backend/src`, lowest first, between the platform and `cli`. Each imports only from earlier layers. */
module.exports = [
  ['profiles'],
  ['auth', 'billing', 'notifications', 'plans', 'stats', 'system'],
  ['follows', 'media', 'offers'],
  ['chat', 'history', 'posts'],
  ['account', 'applications', 'blocks', 'search', 'verification'],
  ['getting-started', 'matching', 'moderation', 'profile-page', 'sharing', 'watchlist'],
  ['seed'],
];
