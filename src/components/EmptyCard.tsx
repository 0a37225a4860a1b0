import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

/** The empty state of one section of a screen. The section's heading has the action that fills it. */
export function EmptyCard({ icon, message }: { icon?: IconName; message: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <Row>
        {icon && <Icon name={icon} color="secondary" />}
        <AppText variant="small" color="secondary" isFlexible>
          {message}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderStyle: 'dashed', backgroundColor: 'transparent' },
});
