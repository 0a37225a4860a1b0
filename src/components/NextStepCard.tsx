import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { heroColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radius } from '@/theme/spacing';

import { HeroCard } from './HeroCard';
import { HeroHeading } from './HeroHeading';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { ProgressBar } from './ProgressBar';

interface NextStepCardProps {
  label: string;
  title: string;
  caption: string;
  icon: IconName;
  progress?: number;
  onPress: () => void;
}

/** A hero card that starts the next thing to do. */
export function NextStepCard({
  icon,
  progress = 0,
  onPress,
  ...heading
}: NextStepCardProps): ReactElement {
  return (
    <HeroCard action={{ label: `${heading.label}, ${heading.title}, ${heading.caption}`, onPress }}>
      <Row>
        <HeroHeading {...heading} />
        <View style={styles.actionIcon}>
          <Icon name={icon} color="inverse" />
        </View>
      </Row>
      {progress > 0 && (
        <ProgressBar
          label="Progress"
          progress={progress}
          tone={progress === 1 ? 'success' : 'neutral'}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  actionIcon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: heroColors.text,
  },
});
