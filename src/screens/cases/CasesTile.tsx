import { type ReactElement } from 'react';

import { Tile } from '@/components/Tile';
import { useCaseStatuses } from '@/hooks/useCases';
import { useRootNavigation } from '@/navigation/routes';

import { formatVaultProgress } from './caseCaptions';

export function CasesTile(): ReactElement | null {
  const navigation = useRootNavigation();
  const statuses = useCaseStatuses();
  if (!statuses) return null;

  return (
    <Tile
      icon="briefcase-outline"
      tone="danger"
      title="Cases"
      caption={formatVaultProgress(statuses)}
      onPress={() => navigation.navigate('Cases')}
    />
  );
}
