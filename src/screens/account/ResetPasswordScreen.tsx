import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useSingleFlight } from '@/components/hooks/useSingleFlight';
import { PageHeading } from '@/components/PageHeading';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useAccountContext } from '@/contexts/AccountContext';
import { emailFormSchema } from '@/domain/account/account';
import { useCloudRequest } from '@/hooks/useCloudRequest';
import { type ScreenProps } from '@/navigation/routes';

import { EMAIL_FIELD_PROPS } from './emailFieldProps';
import { FailureBanner } from './FailureBanner';
import { FormTextField } from '../common/FormTextField';
import { ScreenHeader } from '../common/ScreenHeader';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { manager } = useAccountContext();
  const { isPending, failure, runRequest } = useCloudRequest();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    defaultValues: { email: route.params?.email ?? '' },
    resolver: zodResolver(emailFormSchema),
  });

  async function sendLink(email: string): Promise<void> {
    await manager.sendPasswordReset(email);
    setRecipient(email);
  }

  const submitForm = useSingleFlight(() =>
    form.handleSubmit(({ email }) => runRequest(() => sendLink(email)))(),
  );

  if (recipient !== null) {
    return (
      <ScrollScreen
        header={<ScreenHeader />}
        footer={<Button label="Back to sign in" onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="mail-outline"
          tone="success"
          title="Check your email"
          message={`If an account uses ${recipient}, a link to set a new password is on its way.`}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      gap="xl"
      header={<ScreenHeader />}
      footer={<Button label="Send reset link" isLoading={isPending} onPress={submitForm} />}
    >
      <PageHeading
        title="Reset your password"
        summary={failure ? undefined : 'Get a link by email to set a new one.'}
      >
        {failure && (
          <FailureBanner title="Couldn't send the link" failure={failure} onRetry={submitForm} />
        )}
      </PageHeading>
      <FormTextField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
        {...EMAIL_FIELD_PROPS}
      />
    </ScrollScreen>
  );
}
