import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { StatStrip } from '@/components/StatStrip';
import { TagList } from '@/components/TagList';
import { type Firm } from '@/domain/firms/firm';

export function FirmFacts({ firm }: { firm: Firm }): ReactElement {
  return (
    <>
      <StatStrip
        stats={[
          { label: 'Headquarters', value: firm.hqCity },
          { label: 'AUM', value: firm.aumBand },
        ]}
      />
      <AppText>{firm.description}</AppText>
      <TagList tags={firm.strategies} />
    </>
  );
}
