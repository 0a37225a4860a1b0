import { ResetPasswordScreen } from '@/screens/account/ResetPasswordScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';

import { type LinkPaths, RootStack } from '../routes';

export type AccountParamList = {
  SignIn: undefined;
  ResetPassword: { email?: string } | undefined;
};

export const accountPaths: LinkPaths = {
  SignIn: 'sign-in',
  ResetPassword: 'reset-password',
};

export const accountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </RootStack.Group>
);
