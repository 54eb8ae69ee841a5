import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  itineraryContentSchema,
  preferenceSchema,
  recommendationListSchema,
  toPlan,
  type FirstPlanQuery,
  type Plan,
  type Preference,
  type PreferenceRequest,
  type RecommendationList,
} from '@trip-planner/rules';
import { readReply, useApi } from './client';

export function useSendPreferences(): UseMutationResult<Preference, Error, PreferenceRequest> {
  const http = useApi();
  return useMutation({
    mutationFn: answers => readReply(preferenceSchema, http.post('/preferences', answers)),
  });
}

export function useRecommendations(preferenceId: string): UseQueryResult<RecommendationList> {
  const http = useApi();
  return useQuery({
    queryKey: ['recommendations', preferenceId],
    queryFn: () =>
      readReply(
        recommendationListSchema,
        http.get('/recommendations', { params: { preferenceId } }),
      ),
  });
}

export function useFirstPlan(): UseMutationResult<Plan, Error, FirstPlanQuery> {
  const http = useApi();
  return useMutation({
    mutationFn: async query => {
      const params = { ...query, countries: query.countries.join() };
      return toPlan(
        await readReply(itineraryContentSchema, http.get('/recommendations/plan', { params })),
      );
    },
  });
}
