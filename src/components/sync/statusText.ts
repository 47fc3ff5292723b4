import type { IconName } from '@/components/ui/Icon';
import {
  formatDateInYear,
  formatTime,
  getRelativeDayName,
  toLocalDate,
  toLocalTime,
  type LocalDate,
} from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import type { SyncView } from '@/hooks/useSync';

export interface StatusText {
  icon: IconName;
  title: string;
  /** Says what happens next, or what to do. */
  message: string;
}

/** Formats `instant` as "Today, 9:12 AM" or "Jan 8, 9:12 AM". */
export function formatSyncTime(instant: number, today: LocalDate): string {
  const date = toLocalDate(instant);
  const day = getRelativeDayName(date, today) ?? formatDateInYear(date, 'MMM d', today);
  return `${day}, ${formatTime(toLocalTime(instant))}`;
}

function describeQueue(pendingCount: number): string {
  if (pendingCount === 0) return 'Your diary is safe on this phone';
  return `${formatCount(pendingCount, 'change is', 'changes are')} safe on this phone`;
}

export function describeProgress({
  restore,
  progress,
  pendingCount,
  isEntitlementCheckDue,
}: SyncView): string {
  if (isEntitlementCheckDue) return 'Checking your account…';
  if (restore.step === 'downloading') {
    return restore.recordCount === 0
      ? 'Looking for your backup…'
      : `Downloaded ${formatCount(restore.recordCount, 'item')} so far.`;
  }
  if (progress && progress.uploadedCount < progress.uploadTotal) {
    const total = formatCount(progress.uploadTotal, 'change');
    return `Sent ${progress.uploadedCount.toLocaleString('en-US')} of ${total}. You can keep logging.`;
  }
  if (progress)
    return `Received ${formatCount(progress.downloadedCount, 'change')}. You can keep logging.`;
  return pendingCount > 0
    ? `Sending ${formatCount(pendingCount, 'change')}…`
    : 'Checking for changes…';
}

export function describeStatus(view: SyncView): StatusText {
  const queueText = describeQueue(view.pendingCount);
  switch (view.status) {
    case 'notPurchased':
      return {
        icon: 'cloud-outline',
        title: 'Your diary, everywhere',
        message: view.account
          ? 'This account doesn’t have the sync add-on. Your diary is safe on this phone.'
          : 'Sync is an optional add-on. Everything else in Crumbtrail works without it.',
      };
    case 'signedOut':
      return {
        icon: 'person-circle-outline',
        title: 'Sign in to sync',
        message: 'You have the add-on. Use the same account on each of your devices.',
      };
    case 'sessionEnded':
      return {
        icon: 'lock-closed-outline',
        title: 'Sign in again',
        message: `Your session has ended. ${queueText} and will sync once you’re signed in.`,
      };
    case 'choiceNeeded':
      return {
        icon: 'git-merge-outline',
        title: 'Merge or replace?',
        message: 'This phone already has a diary. Nothing changes or uploads until you choose.',
      };
    case 'waitingForConnection':
      return {
        icon: 'cloud-offline-outline',
        title: 'Waiting for connection',
        message: `${queueText} and will sync when you’re back online.`,
      };
    case 'serverTrouble':
      return {
        icon: 'warning-outline',
        title: 'Server trouble',
        message: `The problem is on our side. ${queueText}, and we’ll keep trying.`,
      };
    case 'storageTrouble':
      return {
        icon: 'warning-outline',
        title: 'Couldn’t save to this phone',
        message: 'Nothing is lost. Free up some space, and sync will continue by itself.',
      };
    case 'syncing':
      return { icon: 'sync-outline', title: 'Syncing', message: describeProgress(view) };
    case 'recordsRefused':
      return {
        icon: 'alert-circle-outline',
        title: `${formatCount(view.refusedCount, 'item')} didn’t sync`,
        message: 'Everything else is up to date.',
      };
    case 'upToDate':
      return {
        icon: 'cloud-done-outline',
        title: 'Up to date',
        message: 'Your diary is backed up. Changes reach your other devices by themselves.',
      };
  }
}
