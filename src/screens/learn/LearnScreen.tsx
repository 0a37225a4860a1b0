import { type ReactElement } from 'react';

import { LargeTitleBar } from '@/components/LargeTitleBar';

import { TodayStrip } from './TodayStrip';
import { TabScrollScreen } from '../shared/TabScrollScreen';

export function LearnScreen(): ReactElement {
  return (
    <TabScrollScreen header={<LargeTitleBar title="Learn" caption="Your day at a glance" />}>
      <TodayStrip />
    </TabScrollScreen>
  );
}
