import type { Category } from '@trip-planner/rules';
import type { IconName } from '../ui';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  beaches: 'sunny-outline',
  museums: 'color-palette-outline',
  architecture: 'business-outline',
  food: 'restaurant-outline',
  nightlife: 'wine-outline',
  history: 'hourglass-outline',
  nature: 'leaf-outline',
  viewpoints: 'eye-outline',
  neighbourhoods: 'walk-outline',
  shopping: 'bag-outline',
  family: 'happy-outline',
};
