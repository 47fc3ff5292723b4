import type { ReactNode } from 'react';

import { PasswordField } from '@/components/sync/AccountFields';
import { SubmitFooter } from '@/components/sync/SubmitFooter';
import { useLeaveWhen } from '@/components/sync/useLeaveWhen';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ValueRow } from '@/components/ui/ValueRow';
import { accountDeletionSchema } from '@/domain/credentials';
import { useAccountForm } from '@/hooks/useAccountForm';
import { useServices } from '@/hooks/useRuntime';
import { useSyncEngine, useSyncView } from '@/hooks/useSync';
import { showSnackbar } from '@/stores/snackbar';

export default function DeleteAccountRoute(): ReactNode {
  const sync = useSyncEngine();
  const { confirm } = useServices();
  const { account, session, receipt } = useSyncView();
  useLeaveWhen(session === null);

  const { form, submit, isSubmitting, formError } = useAccountForm(
    accountDeletionSchema,
    { password: '' },
    async ({ password }) => {
      const isConfirmed = await confirm({
        title: 'Delete your account?',
        message: 'Your backup and online diary are erased for good.',
        confirmLabel: 'Delete',
      });
      if (!isConfirmed) return;
      await sync.deleteAccount(password);
      showSnackbar({ text: 'Account deleted. Your diary is still on this phone.' });
    },
  );

  return (
    <Screen
      header={<ScreenHeader title="Delete account" navigation="close" />}
      footer={
        <SubmitFooter
          label="Delete my account"
          variant="danger"
          onPress={submit}
          isBusy={isSubmitting}
          error={formError}
        />
      }
    >
      <RowCard>
        <ListRow
          icon="trash-outline"
          title="Your backup is erased"
          subtitle="The account and its online diary go too. This can’t be undone."
        />
        <ListRow
          icon="phone-portrait-outline"
          title="Your diary stays on this phone"
          subtitle="Your other devices keep theirs, and stop syncing."
        />
        {receipt !== null && (
          <ListRow
            icon="receipt-outline"
            title="You keep your purchase"
            subtitle="You can use it with a new account."
          />
        )}
      </RowCard>
      {account && (
        <RowCard>
          <ValueRow label="Account" value={account.email} />
        </RowCard>
      )}
      <PasswordField control={form.control} name="password" onSubmitEditing={submit} />
    </Screen>
  );
}
