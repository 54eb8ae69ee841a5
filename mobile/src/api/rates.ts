import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { rateTableSchema, type RateTable } from '@trip-planner/rules';
import type { AxiosInstance } from 'axios';
import { keptOnDisk, readReply, useApi } from './client';

const RATES_FRESH_MS = 10 * 60_000;

export function ratesQuery(http: AxiosInstance): UseQueryOptions<RateTable> {
  return {
    queryKey: ['rates'],
    queryFn: () => readReply(rateTableSchema, http.get('/rates')),
    staleTime: RATES_FRESH_MS,
    ...keptOnDisk(rateTableSchema, true),
  };
}

export function useRates(): UseQueryResult<RateTable> {
  return useQuery(ratesQuery(useApi()));
}
