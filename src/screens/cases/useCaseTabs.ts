import { type RefObject, useEffect, useRef, useState } from 'react';
import { type ScrollViewProps } from 'react-native';
import { type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { type Option } from '@/components/options';

export type CaseTab = 'scenario' | 'deliverables' | 'strongAnswer' | 'mistakes';

export const CASE_TAB_OPTIONS: readonly Option<CaseTab>[] = [
  { value: 'scenario', label: 'Scenario' },
  { value: 'deliverables', label: 'Deliverables' },
  { value: 'strongAnswer', label: 'Strong Answer' },
  { value: 'mistakes', label: 'Mistakes' },
];

interface CaseTabs {
  tab: CaseTab;
  setTab: (tab: CaseTab) => void;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  onScroll: ScrollViewProps['onScroll'];
}

/** Holds the selected tab, and restores each tab's offset in the scroll view that they share. */
export function useCaseTabs(): CaseTabs {
  const [tab, setTab] = useState<CaseTab>('scenario');
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef<Partial<Record<CaseTab, number>>>({});

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: offsetsRef.current[tab] ?? 0, animated: false });
  }, [tab]);

  return {
    tab,
    setTab,
    scrollRef,
    onScroll(event) {
      offsetsRef.current[tab] = event.nativeEvent.contentOffset.y;
    },
  };
}
