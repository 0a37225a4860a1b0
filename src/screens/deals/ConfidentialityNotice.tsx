import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';

export function ConfidentialityNotice(): ReactElement {
  return (
    <Row gap="sm">
      <Icon name="shield-checkmark-outline" size={16} color="secondary" />
      <AppText variant="caption" color="secondary" isFlexible>
        On this phone only. Never synced or exported.
      </AppText>
    </Row>
  );
}
