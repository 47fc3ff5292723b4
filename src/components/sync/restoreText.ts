import { formatCount } from '@/domain/numbers';
import type { BackupSummary } from '@/sync/state';

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

export const MERGE_DESCRIPTION =
  'Keeps what’s on this phone and in the backup. Where the two differ, the later change wins, so goals and settings that are newer on this phone win too.';

export function describeReplace({ removedEntryCount, removedItemCount }: BackupSummary): string {
  const entries = removedEntryCount === 0 ? 'no entries' : formatEntryCount(removedEntryCount);
  const items = formatCount(removedItemCount, 'saved food or preset', 'saved foods or presets');
  const removed = removedItemCount === 0 ? entries : `${entries} and ${items}`;
  return `Makes this phone match the backup, including goals and settings. Removes ${removed} from this phone, and drops edits that haven’t synced.`;
}
