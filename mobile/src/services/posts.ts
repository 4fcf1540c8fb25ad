import type { Page } from '@cantera/domain/common/replies';
import type { CommentInput, PostInput } from '@cantera/domain/posts/inputs';
import type { Comment, Post } from '@cantera/domain/posts/replies';
import type { Card } from '@cantera/domain/profiles/replies';
import { api } from './api';

export interface ShownPost extends Post {
  /** The end of the edit window, on this device's clock. */
  editableUntil: number;
}

const received = (post: Post): ShownPost => ({
  ...post,
  editableUntil: post.editableForMs && Date.now() + post.editableForMs,
});

async function fetchPosts(path: string, cursor?: string): Promise<Page<ShownPost>> {
  const page = await api.get<Page<Post>>(path, { cursor });
  return { ...page, items: page.items.map(received) };
}

export const fetchFeed = (cursor?: string): Promise<Page<ShownPost>> => fetchPosts('/feed', cursor);

export const fetchAccountPosts = (
  userId: string,
  list: 'posts' | 'highlights',
  cursor?: string,
): Promise<Page<ShownPost>> => fetchPosts(`/accounts/${userId}/${list}`, cursor);

const postPath = (id: string): string => `/posts/${encodeURIComponent(id)}`;

export const fetchPost = (id: string): Promise<ShownPost> => api.get<Post>(postPath(id)).then(received);

export const publishPost = (input: PostInput, draftId: string): Promise<ShownPost> =>
  api.create<Post>('/posts', input, { id: draftId, amend: ({ id }) => changePost(id, input) }).then(received);

export const changePost = (id: string, input: PostInput): Promise<ShownPost> =>
  api.patch<Post>(postPath(id), input).then(received);

export const deletePost = (id: string): Promise<void> => api.delete(postPath(id));

export const setLiked = (id: string, liked: boolean): Promise<void> =>
  api[liked ? 'put' : 'delete'](`${postPath(id)}/like`);

export const fetchComments = (postId: string, cursor?: string): Promise<Page<Comment>> =>
  api.get(`${postPath(postId)}/comments`, { cursor });

export const addComment = (postId: string, input: CommentInput, draftId: string): Promise<Comment> =>
  api.create<Comment>(`${postPath(postId)}/comments`, input, {
    id: draftId,
    // A comment cannot be edited.
    amend: ({ id }) => deleteComment(id).then(() => api.create(`${postPath(postId)}/comments`, input)),
  });

export const deleteComment = (id: string): Promise<void> => api.delete(`/comments/${id}`);

export const findMentionable = (q: string): Promise<Page<Card>> => api.get('/search', { q });
