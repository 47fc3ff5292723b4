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
        title: 'Your sync account',
        message:
          'Use the same account on each device. The add-on belongs to it, so you buy it only once.',
      }}
    />
  );
}
