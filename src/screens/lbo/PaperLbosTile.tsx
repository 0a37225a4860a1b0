import { type ReactElement } from 'react';

import { Tile } from '@/components/Tile';
import { countSolvedLbos, type LboProgress } from '@/domain/lbo/attempts/lboProgress';
import { formatCount } from '@/domain/text/formatCount';
import { useLboProgress } from '@/hooks/useLboAttempts';
import { useRootNavigation } from '@/navigation/routes';

function getCaption(progressList: readonly LboProgress[]): string {
  if (progressList.some(({ runningAttempt }) => runningAttempt)) return 'Timer running';
  const solvedCount = countSolvedLbos(progressList);
  return solvedCount === 0
    ? formatCount(progressList.length, 'timed prompt')
    : `${solvedCount} of ${progressList.length} solved`;
}

export function PaperLbosTile(): ReactElement | null {
  const navigation = useRootNavigation();
  const progressList = useLboProgress();
  if (!progressList) return null;

  return (
    <Tile
      icon="stopwatch-outline"
      tone="warning"
      title="Paper LBOs"
      caption={getCaption(progressList)}
      onPress={() => navigation.navigate('PaperLbos')}
    />
  );
}
