import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { type Database } from '@/database/Database';

export function useOpenDatabase(): UseQueryResult<Database> {
  const { openDatabase } = useServices();
  const query = useQuery({
    queryKey: ['database'],
    queryFn: () => openDatabase(),
    gcTime: Infinity,
  });

  // After a failure the navigator never mounts, and it is what normally hides the splash screen.
  useEffect(() => {
    if (query.isError) hideSplashScreen();
  }, [query.isError]);

  return query;
}
