import type { CommentInput } from '@cantera/domain/posts/inputs';
import type { Comment } from '@cantera/domain/posts/replies';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';
import { addComment, deleteComment, fetchComments } from '../services/posts';
import { queryKeys } from '../services/query-keys';
import { useErrorToast } from './useErrorMessage';
import { usePages, type Pages } from './usePages';
import { changeCachedPost } from './usePosts';

export const useComments = (postId: string): Pages<Comment> =>
  usePages(queryKeys.comments(postId), (cursor) => fetchComments(postId, cursor));

function useRecount(postId: string): (by: number) => Promise<void> {
  const queries = useQueryClient();
  return (by) => {
    changeCachedPost(queries, postId, (post) => ({ ...post, commentCount: post.commentCount + by }));
    // After a lost reply, the count may have had the change already.
    void queries.invalidateQueries({ queryKey: queryKeys.post(postId) });
    return queries.invalidateQueries({ queryKey: queryKeys.comments(postId) });
  };
}

export function useAddComment(postId: string): (input: CommentInput) => Promise<void> {
  const recount = useRecount(postId);
  const draftId = useId();
  return async (input) => {
    await addComment(postId, input, draftId);
    void recount(1);
  };
}

export function useDeleteComment({ id, postId }: Comment): () => void {
  const recount = useRecount(postId);
  return useMutation({
    mutationFn: () => deleteComment(id),
    onSuccess: () => recount(-1),
    onError: useErrorToast(),
  }).mutate;
}
