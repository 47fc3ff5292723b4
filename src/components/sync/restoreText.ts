import { formatCount } from '@/domain/numbers';
import type { BackupSummary } from '@/sync/state';

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

export const MERGE_DESCRIPTION =
  'Keeps what’s on this phone and in the backup. Where the two differ, the later change wins, so goals and settings that are newer on this phone win too.';

export const REPLACE_DESCRIPTION =
  'Makes this phone match the backup, including goals and settings. Edits that haven’t synced are dropped.';

/** Says what Replace removes. A favorite counts as a saved food. */
export function describeRemoval({ removedEntryCount, removedItemCount }: BackupSummary): string {
  const entries = removedEntryCount === 0 ? 'no entries' : formatEntryCount(removedEntryCount);
  if (removedItemCount === 0) return `Removes ${entries} from this phone.`;
  const items = formatCount(removedItemCount, 'saved food or preset', 'saved foods or presets');
  return `Removes ${entries} ${removedEntryCount === 0 ? 'but' : 'and'} ${items} from this phone.`;
}
