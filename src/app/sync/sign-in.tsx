import type { ReactNode } from 'react';

import { SignInScreen } from '@/components/sync/SignInScreen';
import { useLeaveWhen } from '@/components/sync/useLeaveWhen';
import { useSyncView } from '@/hooks/useSync';

export default function SignInRoute(): ReactNode {
  useLeaveWhen(useSyncView().session !== null);
  return (
    <SignInScreen
      title="Account"
      canSignUp
      hero={{
        icon: 'person-circle-outline',
        title: 'One account for all your devices',
        message: 'The add-on belongs to your account, so you only buy it once.',
      }}
    />
  );
}
