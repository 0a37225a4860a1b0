import { type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Section } from '@/components/Section';
import { useAccountContext } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useIsSyncAvailable, useSession } from '@/hooks/useAccount';
import { OFFLINE_MESSAGE, useIsOnline } from '@/hooks/useNetwork';
import { useRootNavigation } from '@/navigation/routes';

import { RowSpinner } from './RowSpinner';
import { SyncBanner } from './SyncBanner';
import { SyncRow } from './SyncRow';
import { useAccountRemoval } from './useAccountRemoval';

/** The "Your data" group of Me. */
export function DataSection(): ReactElement | null {
  const navigation = useRootNavigation();
  const { scheduler } = useAccountContext();
  const session = useSession();
  const isSyncAvailable = useIsSyncAvailable();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { activeOperation, confirmSignOut, confirmDeletion } = useAccountRemoval();
  if (session === undefined) return null;

  const canSignIn = isSyncAvailable && !session;
  return (
    <Section title="Your data" variant="label">
      {session && <SyncBanner />}
      <ListGroup>
        {!isSyncAvailable && (
          <ListItem
            icon="cloud-offline-outline"
            title="Sync is unavailable"
            subtitle="Everything is saved on this phone"
          />
        )}
        {canSignIn && (
          <ListItem
            icon="person-circle-outline"
            title="Sign in"
            subtitle="Signing in is how your data is backed up"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {canSignIn && (
          <ListItem
            icon="sync-outline"
            title="Sync now"
            value="Signed out"
            onPress={() => (isOnline ? navigation.navigate('SignIn') : showToast(OFFLINE_MESSAGE))}
          />
        )}
        {session && <SyncRow lastSyncAt={session.lastSyncAt} onPress={scheduler.syncNow} />}
        <ListItem
          icon="download-outline"
          title="Import from CSV"
          onPress={() => navigation.navigate('Import')}
        />
        <ListItem
          icon="share-outline"
          title="Export as CSV"
          onPress={() => navigation.navigate('Export')}
        />
        {session && (
          <ListItem
            icon="log-out-outline"
            title="Sign out"
            subtitle={activeOperation === 'signOut' ? 'Signing out…' : session.email}
            trailing={activeOperation === 'signOut' && <RowSpinner />}
            onPress={confirmSignOut}
          />
        )}
        <ListItem
          icon="trash-outline"
          title="Delete all my data"
          subtitle={activeOperation === 'deletion' ? 'Deleting…' : undefined}
          color="danger"
          trailing={activeOperation === 'deletion' && <RowSpinner />}
          trailingIcon={null}
          onPress={() => confirmDeletion(session?.email ?? null)}
        />
      </ListGroup>
    </Section>
  );
}
