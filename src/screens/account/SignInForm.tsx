import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { useSingleFlight } from '@/components/hooks/useSingleFlight';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { PageHeading } from '@/components/PageHeading';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TextButton } from '@/components/TextButton';
import { useAccountContext } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import {
  type Credentials,
  MIN_PASSWORD_LENGTH,
  newAccountFormSchema,
  signInFormSchema,
  type SignInMode,
} from '@/domain/account/account';
import { useCloudRequest } from '@/hooks/useCloudRequest';
import { useRootNavigation } from '@/navigation/routes';

import { EMAIL_FIELD_PROPS } from './emailFieldProps';
import { FailureBanner } from './FailureBanner';
import { useConfirmAccountSwitch } from './useConfirmAccountSwitch';
import { FormTextField } from '../common/FormTextField';
import { ScreenHeader } from '../common/ScreenHeader';

const TEXT_BY_MODE = {
  signIn: {
    title: 'Back up and sync',
    summary: 'Sign in to keep your pipeline, contacts and progress on all your devices.',
    submitLabel: 'Sign in',
    switchLabel: 'New here? Create an account',
    failureTitle: "Couldn't sign in",
  },
  createAccount: {
    title: 'Create an account',
    summary: 'It backs up what is already on this phone. Deal sheets never leave it.',
    submitLabel: 'Create account',
    switchLabel: 'Have an account? Sign in',
    failureTitle: "Couldn't create your account",
  },
};

export function SignInForm(): ReactElement {
  const navigation = useRootNavigation();
  const { manager, scheduler } = useAccountContext();
  const confirmSwitch = useConfirmAccountSwitch();
  const showToast = useToast();
  const { isPending, failure, runRequest, clearFailure } = useCloudRequest();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isNewAccount = mode === 'createAccount';
  const text = TEXT_BY_MODE[mode];
  const form = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(isNewAccount ? newAccountFormSchema : signInFormSchema),
  });

  async function signIn(credentials: Credentials): Promise<void> {
    Keyboard.dismiss();
    if (!(await manager.signIn({ mode, credentials, confirmSwitch }))) return;
    void scheduler.syncNow();
    showToast("You're signed in.", 'success');
    if (navigation.isFocused()) navigation.goBack();
  }

  const submitForm = useSingleFlight(() =>
    form.handleSubmit((credentials) => runRequest(() => signIn(credentials)))(),
  );

  function switchMode(): void {
    setMode(isNewAccount ? 'signIn' : 'createAccount');
    form.clearErrors();
    clearFailure();
  }

  return (
    <ScrollScreen
      gap="xl"
      header={<ScreenHeader isTask />}
      footer={
        <>
          <Button label={text.submitLabel} isLoading={isPending} onPress={submitForm} />
          <TextButton label={text.switchLabel} isDisabled={isPending} onPress={switchMode} />
        </>
      }
    >
      <PageHeading title={text.title} summary={failure ? undefined : text.summary}>
        {failure && (
          <FailureBanner title={text.failureTitle} failure={failure} onRetry={submitForm} />
        )}
      </PageHeading>
      <FormTextField
        control={form.control}
        name="email"
        hint={isNewAccount ? 'Use a personal address, not your work email.' : undefined}
        {...EMAIL_FIELD_PROPS}
      />
      <Column gap="xs">
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          hint={isNewAccount ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
          secureTextEntry={!isPasswordVisible}
          autoCapitalize="none"
          autoComplete={isNewAccount ? 'new-password' : 'current-password'}
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
          trailing={
            <IconButton
              variant="plain"
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={isPasswordVisible ? 'Hide password' : 'Show password'}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        <Column align="flex-start">
          {isNewAccount ? (
            <TextButton
              label="What an account stores"
              isDisabled={isPending}
              onPress={() => navigation.navigate('Privacy')}
            />
          ) : (
            <TextButton
              label="Forgot password?"
              isDisabled={isPending}
              onPress={() =>
                navigation.navigate('ResetPassword', { email: form.getValues('email') })
              }
            />
          )}
        </Column>
      </Column>
    </ScrollScreen>
  );
}
