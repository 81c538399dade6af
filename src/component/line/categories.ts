import { CATEGORIES, type Category } from '../../../core/contract/lines';
import type { ChipOption } from '../ui/ChipRow';
import type { IconName } from '../ui/Icon';

/** In the order of their chips, of which a small phone shows the first two. */
export const categories: Record<Category, { label: string; icon: IconName }> = {
  food: { label: 'Food', icon: 'restaurant-outline' },
  restroom: { label: 'Restroom', icon: 'water-outline' },
  popup: { label: 'Pop-up', icon: 'sparkles-outline' },
  sample_sale: { label: 'Sample sale', icon: 'pricetag-outline' },
  attraction: { label: 'Attraction', icon: 'ticket-outline' },
  other: { label: 'Other', icon: 'people-outline' },
};

export const categoryOptions: ChipOption<Category>[] = Object.entries(categories).map(
  ([value, look]) => ({ value: value as Category, ...look }),
);

/** The bundled places have a category as their kind. "Other" tells nothing, so it is none. */
export function categoryOfKind(kind: string): Category | undefined {
  return CATEGORIES.find((category) => category === kind && category !== 'other');
}

/** "sample_sale" as "Sample sale", and "bagels, pretzels" as "Bagels, pretzels". */
export function formatKind(kind: string): string {
  const category = categoryOfKind(kind);
  if (category) return categories[category].label;
  return kind === 'other' ? '' : kind.charAt(0).toUpperCase() + kind.slice(1);
}
