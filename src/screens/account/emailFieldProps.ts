import { type TextFieldProps } from '@/components/TextField';

export const EMAIL_FIELD_PROPS: TextFieldProps = {
  label: 'Email',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  textContentType: 'username',
};
