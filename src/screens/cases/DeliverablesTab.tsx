import { type ReactElement } from 'react';

import { Checklist } from '@/components/Checklist';
import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { type CaseStatus, useToggleDeliverable } from '@/hooks/useCases';
import { useRootNavigation } from '@/navigation/routes';

export function DeliverablesTab({ caseStudy, progress }: CaseStatus): ReactElement {
  const navigation = useRootNavigation();
  const toggleDeliverable = useToggleDeliverable(caseStudy.id);

  return (
    <>
      <Checklist
        title="What to hand in"
        items={caseStudy.deliverables}
        checkedIndexes={progress.checkedDeliverableIndexes}
        onToggle={toggleDeliverable}
      />
      {caseStudy.format !== 'memo' && (
        <ListGroup>
          <ListItem
            leading={<IconCircle icon="calculator-outline" />}
            title="Check your figures"
            subtitle="Without seeing the answers"
            onPress={() => navigation.navigate('CaseCheck', { caseId: caseStudy.id })}
          />
        </ListGroup>
      )}
    </>
  );
}
