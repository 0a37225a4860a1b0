import { type ReactElement } from 'react';

import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TabStrip } from '@/components/TabStrip';
import { useDialog } from '@/contexts/DialogContext';
import { getTimerState } from '@/domain/cases/caseTimer';
import { type CaseStatus, useUpdateCaseTimer } from '@/hooks/useCases';
import { useNote, useSaveNote } from '@/hooks/useNotes';

import { CaseTimerBar } from './CaseTimerBar';
import { DeliverablesTab } from './DeliverablesTab';
import { ScenarioTab } from './ScenarioTab';
import { StrongAnswerTab } from './StrongAnswerTab';
import { CASE_TAB_OPTIONS, type CaseTab, useCaseTabs } from './useCaseTabs';
import { AutosavedNoteField } from '../common/AutosavedNoteField';
import { ScreenHeader } from '../common/ScreenHeader';

/** The tabs that reveal the solution, which require a confirmation while the timer runs. */
const SOLUTION_TAB_PROMPTS: Partial<Record<CaseTab, string>> = {
  strongAnswer: 'Show the strong answer?',
  mistakes: 'Show the common mistakes?',
};

export function CaseDetail({ caseStudy, progress }: CaseStatus): ReactElement | null {
  const { confirmAction } = useDialog();
  const { tab, setTab, scrollRef, onScroll } = useCaseTabs();
  const updateTimer = useUpdateCaseTimer(caseStudy.id);
  const note = useNote('case', caseStudy.id);
  const saveNote = useSaveNote('case', caseStudy.id);
  if (note === undefined) return null;

  async function selectTab(nextTab: CaseTab): Promise<void> {
    const { status } = getTimerState(progress, caseStudy.timeLimitSec, Date.now());
    const title = SOLUTION_TAB_PROMPTS[nextTab];
    if (title && status === 'running') {
      const isConfirmed = await confirmAction({
        title,
        message: 'Your timer is still running, and this gives the case away.',
        confirmLabel: 'Pause and show',
        cancelLabel: 'Keep working',
      });
      if (!isConfirmed) return;
      await updateTimer('pause');
    }
    setTab(nextTab);
  }

  function hideSolution(): void {
    if (tab in SOLUTION_TAB_PROMPTS) setTab('scenario');
  }

  return (
    <ScrollScreen
      ref={scrollRef}
      onScroll={onScroll}
      gap="lg"
      header={
        <>
          <ScreenHeader title={caseStudy.title} />
          <TabStrip
            label="Parts of the case"
            options={CASE_TAB_OPTIONS}
            value={tab}
            onChange={selectTab}
          />
        </>
      }
      footer={<CaseTimerBar caseStudy={caseStudy} progress={progress} onStart={hideSolution} />}
    >
      {tab === 'scenario' && <ScenarioTab caseStudy={caseStudy} />}
      {tab === 'deliverables' && <DeliverablesTab caseStudy={caseStudy} progress={progress} />}
      {tab === 'strongAnswer' && <StrongAnswerTab caseStudy={caseStudy} />}
      {tab === 'mistakes' && (
        <Card title="Common mistakes">
          <BulletList items={caseStudy.mistakes} icon="close-circle" color="danger" />
        </Card>
      )}
      <AutosavedNoteField
        label="Your notes"
        placeholder="Assumptions, open questions, what to do differently"
        storedText={note}
        onSave={saveNote}
      />
    </ScrollScreen>
  );
}
