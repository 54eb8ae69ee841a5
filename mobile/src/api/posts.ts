import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { postSummarySchema, type PostSummary } from '@trip-planner/rules';
import { usePagedList } from './paging';

const POST_LISTS = 'posts';

export function usePosts(): UseInfiniteQueryResult<PostSummary[]> {
  return usePagedList({
    queryKey: [POST_LISTS, 'published'],
    path: '/posts',
    item: postSummarySchema,
    kept: true,
  });
}
