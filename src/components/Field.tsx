import { type PropsWithChildren, type ReactElement } from 'react';

import { AppText } from './AppText';
import { useAnnouncement } from './hooks/useAnnouncement';
import { Column } from './Layout';

interface FieldProps extends PropsWithChildren {
  label: string;
  error?: string;
  hint?: string;
}

/** The label above a form control, and its error or hint below. */
export function Field({ label, error, hint, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <Column gap="sm">
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
