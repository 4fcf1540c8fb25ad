import { onDemand, type RouteTable } from '../route-table';

export type PostParams = {
  PostDetail: { postId: string };
  Composer: { postId?: string } | undefined;
  FollowList: { userId: string; list: 'followers' | 'following' };
  BlockedAccounts: undefined;
};

export const POST_ROUTES: RouteTable<PostParams> = {
  PostDetail: onDemand('posts/:postId', () => import('../../screens/Feed/PostDetailScreen')),
  Composer: onDemand('compose', () => import('../../screens/Feed/ComposerScreen')),
  FollowList: onDemand('network/:userId/:list', () => import('../../screens/Feed/FollowListScreen')),
  BlockedAccounts: onDemand('settings/blocked', () => import('../../screens/Settings/BlockedAccountsScreen')),
};
