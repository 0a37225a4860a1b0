import { type ReactElement } from 'react';

import { FirmLogo } from '@/components/FirmLogo';
import { ListItem } from '@/components/ListItem';
import { type Firm, formatFirmCaption } from '@/domain/firms/firm';
import { useRootNavigation } from '@/navigation/routes';

export function FirmRow({
  firm,
  isTracked = false,
}: {
  firm: Firm;
  isTracked?: boolean;
}): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListItem
      title={firm.name}
      subtitle={formatFirmCaption(firm)}
      leading={<FirmLogo name={firm.name} firmId={firm.id} />}
      badge={isTracked ? { label: 'In pipeline', tone: 'success' } : undefined}
      trailingIcon={isTracked ? null : 'chevron-forward'}
      onPress={() => navigation.navigate('Firm', { firmId: firm.id })}
    />
  );
}
