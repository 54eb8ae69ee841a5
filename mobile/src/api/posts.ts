import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import {
  blogPostSchema,
  postSummarySchema,
  type BlogPost,
  type PostSummary,
} from '@trip-planner/rules';
import type { AxiosInstance } from 'axios';
import { keptOnDisk, readReply, useApi } from './client';
import { usePagedList } from './paging';

/** Every query about posts has a key that begins with this, so that a save refreshes them. */
export const POSTS = 'posts';

export function usePosts(): UseInfiniteQueryResult<PostSummary[]> {
  return usePagedList({
    queryKey: [POSTS, 'published'],
    path: '/posts',
    item: postSummarySchema,
    kept: true,
  });
}

export function fetchPost(http: AxiosInstance, id: string): Promise<BlogPost> {
  return readReply(blogPostSchema, http.get(`/posts/${encodeURIComponent(id)}`));
}

/** A post that has been read once opens offline. */
export function usePost(id: string): UseQueryResult<BlogPost> {
  const http = useApi();
  return useQuery({
    queryKey: [POSTS, 'one', id],
    queryFn: () => fetchPost(http, id),
    ...keptOnDisk(blogPostSchema),
  });
}
