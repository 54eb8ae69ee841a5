import {
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import {
  itinerarySummarySchema,
  photoSchema,
  postSummarySchema,
  type Credits,
  type Itinerary,
  type ItinerarySummary,
  type Photo,
  type PostSummary,
  type UpdatePostRequest,
} from '@trip-planner/rules';
import type { PickedPhoto } from '../lib/photoPicker';
import { readReply, useApiClient, type ApiFailure } from './client';
import { ITINERARY_LISTS, itineraryQuery } from './itineraries';
import { usePagedList } from './paging';
import { POSTS } from './posts';

const UPLOAD_TIMEOUT_MS = 120_000;

export function useReadyMadeTrips(): UseInfiniteQueryResult<ItinerarySummary[]> {
  return usePagedList({
    queryKey: [ITINERARY_LISTS, 'editor'],
    path: '/editor/itineraries',
    item: itinerarySummarySchema,
  });
}

/** Reads a ready-made trip afresh, since another editor may have changed it. */
export function useFetchReadyMadeTrip(): UseMutationResult<Itinerary, ApiFailure, string> {
  const { http, queries } = useApiClient();
  return useMutation({
    mutationFn: (id: string) =>
      queries.client.fetchQuery({ ...itineraryQuery(http, id), staleTime: 0 }),
  });
}

export function useAllPosts(): UseInfiniteQueryResult<PostSummary[]> {
  return usePagedList({
    queryKey: [POSTS, 'editor'],
    path: '/editor/posts',
    item: postSummarySchema,
  });
}

export interface PostWriter {
  create(id: string, post: UpdatePostRequest): Promise<void>;
  update(id: string, post: UpdatePostRequest): Promise<void>;
  remove(id: string): Promise<void>;
}

export function usePostWriter(): PostWriter {
  const { http, queries } = useApiClient();
  const refresh = (): void => void queries.client.invalidateQueries({ queryKey: [POSTS] });
  return {
    create: (id, post) => http.post('/editor/posts', { ...post, id }).then(refresh),
    update: (id, post) => http.put(`/editor/posts/${id}`, post).then(refresh),
    remove: id => http.delete(`/editor/posts/${id}`).then(refresh),
  };
}

/** A photo without an attraction is a post's cover. */
export function useUploadPhoto(): (
  photo: PickedPhoto,
  fields: Credits & { attractionId?: string },
) => Promise<Photo> {
  const { http, queries } = useApiClient();
  return async ({ file }, fields) => {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => value && form.append(name, value));
    form.append('file', file as Blob);
    const photo = await readReply(
      photoSchema,
      http.post('/editor/photos', form, {
        // On a phone, axios would otherwise label the form as URL-encoded.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    );
    if (fields.attractionId) {
      queries.client.invalidateQueries({ queryKey: ['catalog'] });
    }
    return photo;
  };
}
