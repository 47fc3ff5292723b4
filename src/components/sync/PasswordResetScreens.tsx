import type { ReactNode } from 'react';

import { describeError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import {
  RESET_CODE_LENGTH,
  resetConfirmationSchema,
  resetRequestSchema,
} from '@/domain/credentials';
import { useAccountForm } from '@/hooks/useAccountForm';
import { useSyncEngine } from '@/hooks/useSync';
import { showSnackbar } from '@/stores/snackbar';

import { EmailField, PasswordField } from './AccountFields';
import { StatusHero } from './StatusHero';
import { SubmitFooter } from './SubmitFooter';

const HEADER = <ScreenHeader title="Reset password" navigation="back" />;

interface RequestProps {
  initialEmail: string;
  onSent(email: string): void;
}

export function ResetRequestScreen({ initialEmail, onSent }: RequestProps): ReactNode {
  const sync = useSyncEngine();
  const { form, submit, isSubmitting, formError } = useAccountForm(
    resetRequestSchema,
    { email: initialEmail },
    async ({ email }) => {
      await sync.requestPasswordReset(email);
      onSent(email);
    },
  );
  return (
    <Screen
      header={HEADER}
      footer={
        <SubmitFooter label="Send code" onPress={submit} isBusy={isSubmitting} error={formError} />
      }
    >
      <StatusHero
        icon="key-outline"
        title="Get a code by e-mail"
        message="Enter your account’s address, and we’ll send a code that lets you set a new password."
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}

interface ConfirmationProps {
  email: string;
  onReset(): void;
}

export function ResetConfirmationScreen({ email, onReset }: ConfirmationProps): ReactNode {
  const sync = useSyncEngine();
  const { form, submit, isSubmitting, formError } = useAccountForm(
    resetConfirmationSchema,
    { code: '', password: '' },
    async ({ code, password }) => {
      await sync.confirmPasswordReset({ email, code, password });
      // The code is used up, so a failed sign-in continues on the sign-in form.
      const text = await sync.signIn('signIn', { email, password }).then(
        () => 'Password changed. You’re signed in.',
        () => 'Password changed. Sign in with your new password.',
      );
      showSnackbar({ text });
      onReset();
    },
  );

  async function resendCode(): Promise<void> {
    const text = await sync
      .requestPasswordReset(email)
      .then(() => 'A new code is on its way.', describeError);
    showSnackbar({ text });
  }

  return (
    <Screen
      header={HEADER}
      footer={
        <SubmitFooter
          label="Set new password"
          onPress={submit}
          isBusy={isSubmitting}
          error={formError}
        />
      }
    >
      <StatusHero
        icon="mail-open-outline"
        title="Check your e-mail"
        message={`If ${email} has an account, a code is on its way. It works for 30 minutes.`}
      />
      <FormField
        control={form.control}
        name="code"
        label="Code"
        placeholder={`${RESET_CODE_LENGTH} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submit}
      />
      <Button variant="text" label="Send a new code" onPress={() => void resendCode()} />
    </Screen>
  );
}
