/**
 * Every key of the query cache. A key covers those that begin with it, so refreshing `offers` refreshes all
 * the offer lists. Keys are also stored on the device, where the shortest are kept first.
 */
export const queryKeys = {
  about: ['about'],
  devicePosition: ['device-position'],
  place: (point: object | null) => ['place', point],

  me: ['me'],
  unread: ['unread'],
  verification: ['verification'],
  firstSteps: ['first-steps'],
  shareLink: ['share-link'],
  shop: (country: string) => ['shop', country],

  profiles: ['profile'],
  profile: (username: string) => ['profile', username.toLowerCase()],

  search: ['search'],
  searchResults: (filters: object) => ['search', 'results', filters],
  widening: (target: string, filters: object) => ['search', 'widening', target, filters],
  savedSearches: ['saved-searches'],

  offers: ['offers'],
  offerLists: ['offers', 'listed'],
  offerList: (query: object | undefined) => ['offers', 'listed', query],
  clubOffers: ['offers', 'own'],
  clubShelf: (shelf: string | undefined) => ['offers', 'own', shelf],
  offer: (id: string) => ['offers', 'detail', id],
  offerPreview: (id: string) => ['offers', 'preview', id],

  applications: ['applications'],
  sentLists: ['applications', 'sent'],
  sentApplications: (offerId: string | undefined) => ['applications', 'sent', offerId],
  receivedLists: ['applications', 'received'],
  receivedApplications: (offerId: string, status: string) => ['applications', 'received', offerId, status],
  watchlist: ['watchlist'],
  searchLists: ['search', 'results'],

  history: ['history'],
  historyEntries: ['history', 'entries'],
  deletedEntries: ['history', 'deleted'],
  stats: ['history', 'stats'],
  entryVersions: (id: string) => ['history', 'versions', id],
  confirmationQueues: ['history', 'requests'],
  confirmationQueue: (confirmation: string) => ['history', 'requests', confirmation],
  clubMembers: (clubId: string) => ['history', 'members', clubId],
  clubMatches: ['history', 'club-matches'],
  clubSuggestions: (name: string) => ['club-suggestions', name],

  posts: ['posts'],
  postLists: ['posts', 'lists'],
  feed: ['posts', 'lists', 'feed'],
  accountPosts: (list: string, userId: string) => ['posts', 'lists', list, userId],
  post: (id: string) => ['posts', 'one', id],
  comments: (postId: string) => ['posts', 'comments', postId],
  mentionable: (name: string) => ['posts', 'mentionable', name],
  follows: (list: string, userId: string) => ['posts', list, userId],
  blocked: ['blocked'],

  conversations: ['conversations'],
  chatList: ['conversations', 'list'],
  conversation: (id: string) => ['conversations', 'one', id],
  seenMessages: (conversationId: string) => ['seen-messages', conversationId],
  threads: ['threads'],
  thread: (conversationId: string) => ['threads', conversationId],

  notifications: ['notifications'],
  notificationList: ['notifications', 'list'],
  profileViewers: ['notifications', 'viewers'],

  staffQueues: ['staff-queue'],
  verificationQueue: ['staff-queue', 'verifications'],
  historyAlerts: ['staff-queue', 'history-alerts'],
  reportQueue: (status: string) => ['staff-queue', 'reports', status],
  suspensions: ['staff-queue', 'suspensions'],
  privateImage: (path: string) => ['private-image', path],
};
