import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Column, Row } from '@/components/Layout';
import { MarkdownText } from '@/components/MarkdownText';
import { type LboProblem } from '@/domain/lbo/lboProblem';
import { buildLboPrompt } from '@/domain/lbo/prompt/buildLboPrompt';

/** Memoized because the runner re-renders on each keystroke in the scratch notes. */
export const ProblemStatement = memo(function ProblemStatement({
  problem,
}: {
  problem: LboProblem;
}): ReactElement {
  const { situation, taskText, assumptionRows, conventions } = buildLboPrompt(problem);
  return (
    <>
      <MarkdownText variant="small">{`${situation} ${taskText}`}</MarkdownText>
      <Card>
        <Column gap="sm">
          {assumptionRows.map(({ label, value }, index) => (
            <Fragment key={label}>
              {index > 0 && <Divider />}
              <Row accessible gap="xs" isWrapping>
                <AppText variant="small" color="secondary">
                  {label}
                </AppText>
                <AppText variant="smallStrong" align="right" style={styles.value}>
                  {value}
                </AppText>
              </Row>
            </Fragment>
          ))}
        </Column>
      </Card>
      <Card title="Ground rules">
        <MarkdownText variant="small">
          {conventions.map((convention) => `- ${convention}`).join('\n')}
        </MarkdownText>
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  value: { flexGrow: 1 },
});
