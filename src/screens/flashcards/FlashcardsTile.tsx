import { type ReactElement } from 'react';

import { Tile } from '@/components/Tile';
import { useFlashcardStatus } from '@/hooks/useFlashcards';
import { useRootNavigation } from '@/navigation/routes';

import { formatDeckCounts } from './formatDeckCounts';

export function FlashcardsTile(): ReactElement | null {
  const navigation = useRootNavigation();
  const status = useFlashcardStatus();
  if (!status) return null;

  return (
    <Tile
      icon="albums-outline"
      tone="success"
      title="Flashcards"
      caption={formatDeckCounts(status.getDeckStatus())}
      onPress={() => navigation.navigate('Flashcards')}
    />
  );
}
