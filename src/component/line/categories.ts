import type { Category } from '../../../core/contract/lines';
import type { ChipOption } from '../ui/ChipRow';
import type { IconName } from '../ui/Icon';

export const categories: Record<Category, { label: string; icon: IconName }> = {
  food: { label: 'Food', icon: 'restaurant-outline' },
  popup: { label: 'Pop-up', icon: 'sparkles-outline' },
  sample_sale: { label: 'Sample sale', icon: 'pricetag-outline' },
  restroom: { label: 'Restroom', icon: 'water-outline' },
  attraction: { label: 'Attraction', icon: 'ticket-outline' },
  other: { label: 'Other', icon: 'people-outline' },
};

export const categoryOptions: ChipOption<Category>[] = Object.entries(categories).map(
  ([value, look]) => ({ value: value as Category, ...look }),
);
