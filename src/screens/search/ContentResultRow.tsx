import { type ReactElement } from 'react';

import { type IconName } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { useCanAccess } from '@/contexts/PremiumContext';
import { type GatedContent } from '@/domain/premium/canAccessContent';
import { joinDetails } from '@/domain/text/joinDetails';

interface ContentResultRowProps {
  item: GatedContent;
  icon: IconName;
  title: string;
  caption: string;
  onPress: () => void;
}

export function ContentResultRow({
  item,
  caption,
  ...itemProps
}: ContentResultRowProps): ReactElement {
  const canAccess = useCanAccess();
  const isLocked = !canAccess(item);
  return (
    <ListItem
      {...itemProps}
      subtitle={joinDetails(caption, isLocked && 'Premium')}
      maxLineCount={3}
      trailingIcon={isLocked ? 'lock-closed' : 'chevron-forward'}
    />
  );
}
