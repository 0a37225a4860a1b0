import { type ReactElement } from 'react';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

export const PROFILE_IMAGE_SIZE = 64;

interface ProfileHeadingProps {
  image: ReactElement;
  name: string;
  caption: string;
}

/** The logo or avatar, name and caption that lead a detail screen. */
export function ProfileHeading({ image, name, caption }: ProfileHeadingProps): ReactElement {
  return (
    <Row>
      {image}
      <Column isFlexible>
        <AppText variant="title" role="heading">
          {name}
        </AppText>
        {caption !== '' && (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
