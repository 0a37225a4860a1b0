import Constants from 'expo-constants';
import { type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { PROFILE_IMAGE_SIZE, ProfileHeading } from '@/components/ProfileHeading';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useContent } from '@/contexts/ContentContext';
import { useIsSyncAvailable } from '@/hooks/useAccount';
import { type ScreenProps } from '@/navigation/routes';
import { radius } from '@/theme/spacing';

import { ContentUpdateRow } from '../account/ContentUpdateRow';
import { ScreenHeader } from '../common/ScreenHeader';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { version } = useContent('manifest');
  const isSyncAvailable = useIsSyncAvailable();
  return (
    <ScrollScreen header={<ScreenHeader title="About" />}>
      <ProfileHeading
        image={
          <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.icon} />
        }
        name="Hurdle"
        caption="Private equity recruiting, from prep to offer"
      />
      <ListGroup>
        <ListItem title="App version" value={Constants.expoConfig?.version} />
        <ListItem title="Content version" value={String(version)} />
      </ListGroup>
      <ListGroup>
        {isSyncAvailable && <ContentUpdateRow />}
        <ListItem
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListItem
          icon="document-text-outline"
          title="Terms"
          onPress={() => navigation.navigate('Terms')}
        />
      </ListGroup>
      <Card title="How the content was made">
        <AppText variant="small">
          Questions, cards, lessons, cases and firm descriptions were written by an AI model, then
          reread and recalculated in a second model pass. Paper LBO and case solutions are computed.
          Firm cities and sizes come mostly from public SEC Form ADV filings.
        </AppText>
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  icon: { width: PROFILE_IMAGE_SIZE, height: PROFILE_IMAGE_SIZE, borderRadius: radius.card },
});
