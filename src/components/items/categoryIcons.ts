import type { IconName } from '@/components/ui/Icon';
import type { Category } from '@/domain/schemas';

/** A category's colour token has the category's own name. */
export const CATEGORY_ICONS: Record<Category, IconName> = {
  food: 'restaurant',
  water: 'water',
  other: 'flashlight',
};
