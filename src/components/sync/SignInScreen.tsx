import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { signInSchema, signUpSchema } from '@/domain/credentials';
import { useAccountForm } from '@/hooks/useAccountForm';
import { useSyncEngine } from '@/hooks/useSync';
import type { SignInMode } from '@/sync/account';

import { EmailField, FieldLink, PasswordField } from './AccountFields';
import { StatusHero } from './StatusHero';
import type { StatusText } from './statusText';
import { SubmitFooter } from './SubmitFooter';

const MODE_OPTIONS: { value: SignInMode; label: string }[] = [
  { value: 'signIn', label: 'Existing account' },
  { value: 'signUp', label: 'New account' },
];

interface Props {
  title: string;
  hero: StatusText;
  canSignUp: boolean;
  /** Further actions beneath the form. */
  children?: ReactNode;
}

/** The sign-in and sign-up form. Its parent replaces it once the engine has a session. */
export function SignInScreen({ title, hero, canSignUp, children }: Props): ReactNode {
  const sync = useSyncEngine();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const isSignUp = mode === 'signUp';
  const { form, submit, isSubmitting, formError } = useAccountForm(
    isSignUp ? signUpSchema : signInSchema,
    { email: sync.state.getState().account?.email ?? '', password: '' },
    (credentials) => sync.signIn(mode, credentials),
  );

  function selectMode(nextMode: SignInMode): void {
    setMode(nextMode);
    form.clearErrors();
  }

  function openPasswordReset(): void {
    router.push({ pathname: '/sync/reset-password', params: { email: form.getValues('email') } });
  }

  return (
    <Screen
      header={<ScreenHeader title={title} navigation="back" />}
      footer={
        <SubmitFooter
          label={isSignUp ? 'Create account' : 'Sign in'}
          onPress={submit}
          isBusy={isSubmitting}
          error={formError}
        />
      }
    >
      <StatusHero {...hero} />
      {canSignUp && (
        <SegmentedControl
          label="Account"
          options={MODE_OPTIONS}
          value={mode}
          onChange={selectMode}
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew={isSignUp}
        onSubmitEditing={submit}
      >
        {!isSignUp && <FieldLink label="Forgot password?" onPress={openPasswordReset} />}
      </PasswordField>
      {children}
    </Screen>
  );
}
