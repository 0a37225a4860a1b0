import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import { useCanAccess } from '@/contexts/PremiumContext';
import { type ModuleStatus } from '@/domain/lessons/curriculumProgress';
import { useRootNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/spacing';

import { OrderMarker } from './OrderMarker';

export function ModuleRow({ module }: { module: ModuleStatus }): ReactElement {
  const navigation = useRootNavigation();
  const canAccess = useCanAccess();
  const { id, order, title, lessons, completedCount, progress } = module;
  const isLocked = !lessons.some(canAccess);
  const isComplete = progress === 1;

  return (
    <Touchable
      label={`${title}, ${completedCount} of ${lessons.length} done${isLocked ? ', Premium' : ''}`}
      onPress={() => navigation.navigate('Lessons', { moduleId: id })}
    >
      <Row style={styles.row}>
        <OrderMarker order={order} isComplete={isComplete} />
        <Column gap="sm" isFlexible>
          <Row gap="sm">
            <AppText variant="rowTitle" isFlexible>
              {title}
            </AppText>
            {isLocked && <Icon name="lock-closed" size={14} color="secondary" />}
            <AppText variant="caption" color="secondary" isTabular>
              {completedCount}/{lessons.length}
            </AppText>
          </Row>
          <ProgressBar
            label={title}
            progress={progress}
            tone={isComplete ? 'success' : 'neutral'}
          />
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
