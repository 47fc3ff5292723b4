import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import {
  ResetConfirmationScreen,
  ResetRequestScreen,
} from '@/components/sync/PasswordResetScreens';
import { useLeaveWhen } from '@/components/sync/useLeaveWhen';

export default function ResetPasswordRoute(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [recipient, setRecipient] = useState<string | null>(null);
  const [isReset, setIsReset] = useState(false);
  useLeaveWhen(isReset);

  return recipient === null ? (
    <ResetRequestScreen initialEmail={email} onSent={setRecipient} />
  ) : (
    <ResetConfirmationScreen email={recipient} onReset={() => setIsReset(true)} />
  );
}
