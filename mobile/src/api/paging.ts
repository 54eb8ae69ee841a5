import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { pageSchema, type Page } from '@trip-planner/rules';
import * as z from 'zod';
import { keptOnDisk, readReply, useApi } from './client';

interface PagedList<Item> {
  queryKey: QueryKey;
  path: string;
  item: z.ZodType<Item>;
  params?: object;
  enabled?: boolean;
  /** Keeps the list on disk, so that it opens offline. */
  kept?: boolean;
}

export type Pages<Item> = InfiniteData<Page<Item>, string | null>;

export function pagesSchema(item: z.ZodType): z.ZodType {
  return z.object({ pages: z.array(pageSchema(item)), pageParams: z.array(z.string().nullable()) });
}

function allItems<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap(page => page.items);
}

/** One of the API's lists. `data` is the items of every page fetched so far. */
export function usePagedList<Item>(list: PagedList<Item>): UseInfiniteQueryResult<Item[]> {
  const http = useApi();
  return useInfiniteQuery({
    queryKey: list.queryKey,
    queryFn: ({ pageParam }): Promise<Page<Item>> =>
      readReply(
        pageSchema(list.item),
        http.get(list.path, { params: { ...list.params, cursor: pageParam ?? undefined } }),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: allItems<Item>,
    enabled: list.enabled,
    ...(list.kept && keptOnDisk(pagesSchema(list.item))),
  });
}
