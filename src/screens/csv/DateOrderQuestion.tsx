import { type ReactElement } from 'react';

import { ChoiceCard } from '@/components/ChoiceCard';
import { Column } from '@/components/Layout';
import { Section } from '@/components/Section';
import { useCurrentTime } from '@/contexts/ClockContext';
import { type AmbiguousDate } from '@/domain/csv/dateColumn';
import { DATE_ORDERS, type DateOrder } from '@/domain/csv/parseDateCell';
import { formatDate } from '@/domain/dates/formatDate';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  monthFirst: 'Month first',
  dayFirst: 'Day first',
};

interface DateOrderQuestionProps {
  example: AmbiguousDate;
  value: DateOrder | undefined;
  onChange: (order: DateOrder) => void;
}

export function DateOrderQuestion({
  example,
  value,
  onChange,
}: DateOrderQuestionProps): ReactElement {
  const now = useCurrentTime();
  return (
    <Section title="Month first or day first?">
      <Column gap="sm" role="radiogroup" aria-label="Date order">
        {DATE_ORDERS.map((order) => (
          <ChoiceCard
            key={order}
            role="radio"
            title={DATE_ORDER_LABELS[order]}
            subtitle={`${example.cell} is ${formatDate(example[order], now)}`}
            isSelected={order === value}
            onPress={() => onChange(order)}
          />
        ))}
      </Column>
    </Section>
  );
}
