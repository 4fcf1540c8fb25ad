export const MOVED_AT_ONCE = 250;

/** `own` is the column that names the account, and `other` refers to the row `o` of `others`. */
export interface Tie {
  table: 'follows' | 'likes';
  columns: string;
  own: string;
  other: string;
  others: string;
  /** What must hold of the other end for the tie to come back. */
  returnsIf: string;
}

const follow = (own: string, other: string): Tie => ({
  table: 'follows',
  columns: '"followerId", "followeeId", "createdAt"',
  own,
  other,
  others: `profiles o WHERE o."userId" = tie.${other}`,
  // A follow between two hidden accounts waits for the second of them.
  returnsIf: 'o.hidden = FALSE',
});

export const OWN_FOLLOWS = follow('"followerId"', '"followeeId"');
export const FOLLOWERS = follow('"followeeId"', '"followerId"');
export const LIKES: Tie = {
  table: 'likes',
  columns: '"postId", "userId"',
  own: '"userId"',
  other: '"postId"',
  others: 'posts o WHERE o.id = tie."postId"',
  returnsIf: 'TRUE',
};
