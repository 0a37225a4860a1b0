import { type ReactElement } from 'react';

import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { DataTable } from '@/components/DataTable';
import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { type CaseStudy } from '@/domain/cases/caseStudy';
import { ANSWER_FIELDS, formatExpectedAnswer } from '@/domain/cases/checkCaseAnswers';
import { useRootNavigation } from '@/navigation/routes';

export function StrongAnswerTab({ caseStudy }: { caseStudy: CaseStudy }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <>
      <Card title="What it covers">
        <BulletList items={caseStudy.strongAnswer} icon="checkmark-circle" color="success" />
      </Card>
      {caseStudy.format !== 'memo' && (
        <>
          <Card title="Answer key">
            <DataTable
              rows={ANSWER_FIELDS.map((field) => ({
                cells: [field.label, formatExpectedAnswer(caseStudy.answerKey, field)],
              }))}
            />
          </Card>
          <ListGroup>
            <ListItem
              leading={<IconCircle icon="grid-outline" />}
              title="Projected statements"
              subtitle="Trace a difference line by line"
              onPress={() => navigation.navigate('CaseStatements', { caseId: caseStudy.id })}
            />
          </ListGroup>
        </>
      )}
    </>
  );
}
