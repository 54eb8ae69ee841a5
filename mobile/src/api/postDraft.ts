import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { blogPostSchema, type BlogPost } from '@trip-planner/rules';
import { useMemo } from 'react';
import * as z from 'zod';
import { keptOnDisk, useApiClient } from './client';
import { fetchPost } from './posts';

const postDraftSchema = blogPostSchema
  .pick({ id: true, title: true, summary: true, body: true, cityId: true, coverUrl: true })
  .extend({ version: z.int().optional() });
/** A post as it is being typed, with the version that the typing began from. */
export type PostDraft = z.infer<typeof postDraftSchema>;

export function toPostDraft(post: BlogPost): PostDraft {
  return postDraftSchema.parse(post);
}

export interface PostDraftSlot {
  read(): Promise<PostDraft | undefined>;
  /** Null empties the slot. */
  write(draft: PostDraft | null): void;
}

/** Keeps unsaved text on the phone, for when the app is closed. With no id, that of a new post. */
export function usePostDraftSlot(postId: string | undefined): PostDraftSlot {
  const { queries } = useApiClient();
  return useMemo(() => {
    const slot = { queryKey: ['post-draft', postId ?? 'new'], ...keptOnDisk(postDraftSchema) };
    return { read: () => queries.peek(slot), write: draft => queries.put(slot, draft) };
  }, [queries, postId]);
}

export interface PostToEdit {
  saved: BlogPost | undefined;
  unsaved: PostDraft | undefined;
}

/** Read once on opening, so that nothing changes under the writer's hands. */
export function usePostToEdit(postId: string | undefined): UseQueryResult<PostToEdit> {
  const { http } = useApiClient();
  const slot = usePostDraftSlot(postId);
  return useQuery({
    queryKey: ['post-to-edit', postId ?? 'new'],
    queryFn: async () => ({
      saved: postId ? await fetchPost(http, postId) : undefined,
      unsaved: await slot.read(),
    }),
    enabled: query => query.state.data === undefined,
    gcTime: 0,
  });
}
