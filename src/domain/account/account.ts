import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export interface Account {
  accountId: string;
  email: string;
}

export const emailFormSchema = z.object({
  email: z.string().trim().regex(z.regexes.unicodeEmail, 'Enter an address like name@example.com.'),
});

export const signInFormSchema = emailFormSchema.extend({
  password: z.string().min(1, 'Enter your password.'),
});
export type Credentials = z.infer<typeof signInFormSchema>;

export const newAccountFormSchema = emailFormSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});

export type SignInMode = 'signIn' | 'createAccount';

/** What happens to the records on this device when it joins or leaves an account. */
export type LocalDataChoice = 'keep' | 'remove';
