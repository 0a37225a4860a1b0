import { useMemo } from 'react';

import { RESOURCES, useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { type AccountEnvironment } from '@/services/auth/AccountEnvironment';

export function useAccountEnvironment(): AccountEnvironment {
  const { fileSystem, loadCloud, network } = useServices();
  const { database, publishChange } = useDatabase();

  return useMemo(
    () => ({
      database,
      fileSystem,
      loadCloud,
      network,
      // The sync state belongs to this device, so its queries use the `deviceSettings` resource.
      publishChange: (scope) =>
        publishChange({
          resources: scope === 'allData' ? RESOURCES : ['deviceSettings'],
          origin: 'sync',
        }),
    }),
    [database, fileSystem, loadCloud, network, publishChange],
  );
}
