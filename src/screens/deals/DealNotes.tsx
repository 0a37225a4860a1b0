import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { type Deal, type Verdict, VERDICT_LABELS } from '@/domain/deals/deal';

const VERDICT_BADGES: Record<Verdict, Omit<BadgeProps, 'label'>> = {
  yes: { tone: 'success', icon: 'checkmark' },
  no: { tone: 'danger', icon: 'close' },
  undecided: { tone: 'neutral' },
};

function NoteText({ text, emptyText }: { text: string; emptyText: string }): ReactElement {
  const isEmpty = text.trim() === '';
  return (
    <AppText variant="small" color={isEmpty ? 'secondary' : 'neutral'}>
      {isEmpty ? emptyText : text}
    </AppText>
  );
}

export function DealNotes({ deal }: { deal: Deal }): ReactElement {
  return (
    <>
      <Card title="Thesis">
        <NoteText text={deal.thesis} emptyText="Add why a buyer would want this business." />
      </Card>
      <Card title="Risks">
        <NoteText text={deal.risks} emptyText="Add the two or three things that could go wrong." />
      </Card>
      <Card title="Would you invest?">
        <Row>
          <Badge {...VERDICT_BADGES[deal.verdict]} label={VERDICT_LABELS[deal.verdict]} />
        </Row>
        <NoteText
          text={deal.verdictReason}
          emptyText="Add your reason. You will be asked for it."
        />
      </Card>
    </>
  );
}
