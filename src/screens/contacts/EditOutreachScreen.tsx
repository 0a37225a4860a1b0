import { type ReactElement } from 'react';

import { useCurrentTime } from '@/contexts/ClockContext';
import { formatDay } from '@/domain/dates/formatDate';
import { useDeleteOutreach, useOutreachSnapshot, useUpdateOutreach } from '@/hooks/useOutreach';
import { type ScreenProps } from '@/navigation/routes';

import { OutreachForm } from './OutreachForm';
import { RecordFallback } from '../common/RecordFallback';

export function EditOutreachScreen({ route }: ScreenProps<'EditOutreach'>): ReactElement {
  const outreach = useOutreachSnapshot(route.params.outreachId);
  const now = useCurrentTime();
  const updateOutreach = useUpdateOutreach();
  const deleteOutreach = useDeleteOutreach();
  if (!outreach) return <RecordFallback name="outreach" isLoading={outreach === undefined} />;

  return (
    <OutreachForm
      title="Edit outreach"
      initialValues={outreach}
      onSave={(values) => updateOutreach({ original: outreach, values })}
      deletion={{
        label: 'Delete outreach',
        title: `Delete the outreach of ${formatDay(outreach.date, now)}?`,
        message: 'Its summary and its follow-up will be deleted.',
        recordId: outreach.id,
        deleteRecord: deleteOutreach,
      }}
    />
  );
}
