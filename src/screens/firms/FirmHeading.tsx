import { type ReactElement } from 'react';

import { FirmLogo } from '@/components/FirmLogo';
import { PROFILE_IMAGE_SIZE, ProfileHeading } from '@/components/ProfileHeading';

interface FirmHeadingProps {
  name: string;
  firmId?: string | null;
  caption: string;
}

export function FirmHeading({ name, firmId, caption }: FirmHeadingProps): ReactElement {
  return (
    <ProfileHeading
      image={<FirmLogo name={name} firmId={firmId} size={PROFILE_IMAGE_SIZE} />}
      name={name}
      caption={caption}
    />
  );
}
