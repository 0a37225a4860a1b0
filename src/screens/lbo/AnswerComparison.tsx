import { type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { type AnswerPart } from '@/domain/lbo/attempts/answerParts';

import { STATUS_BADGES } from './lboLabels';

const MIN_CARD_WIDTH = 130;

export function AnswerComparison({ parts }: { parts: readonly AnswerPart[] }): ReactElement {
  const flexBasis = MIN_CARD_WIDTH * Math.max(useWindowDimensions().fontScale, 1);
  return (
    <Row align="stretch" isWrapping>
      {parts.map(({ label, status, expectedText, actualText }) => {
        const badge = STATUS_BADGES[status];
        const answerText = actualText && `You said ${actualText}`;
        const description = [`${label} ${expectedText}`, answerText, badge.label]
          .filter(Boolean)
          .join(', ');
        return (
          <Card key={label} style={{ flexGrow: 1, flexBasis }}>
            <Column accessible aria-label={description} gap="xs" align="flex-start">
              <AppText variant="label" color="secondary">
                {label}
              </AppText>
              <AppText variant="display">{expectedText}</AppText>
              <Badge {...badge} label={answerText ?? badge.label} />
            </Column>
          </Card>
        );
      })}
    </Row>
  );
}
