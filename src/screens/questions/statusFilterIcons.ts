import { type IconName } from '@/components/Icon';
import { type StatusFilter } from '@/domain/questions/questionFilter';

export const STATUS_FILTER_ICONS: Record<StatusFilter, IconName> = {
  all: 'list-outline',
  unseen: 'eye-off-outline',
  bookmarked: 'bookmark-outline',
  weak: 'flag-outline',
};
