import type { Photo } from '@trip-planner/rules';

export function photoCredit({ credit, licence }: Photo): string {
  return `Photo: ${credit} · ${licence}`;
}
