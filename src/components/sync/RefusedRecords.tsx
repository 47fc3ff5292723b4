import type { ReactNode } from 'react';

import type { Change } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { formatRelativeDate, type LocalDate } from '@/domain/dates';
import { MEAL_LABELS } from '@/domain/meals';
import { formatCount } from '@/domain/numbers';
import { useRefusedChanges, useRefusedTombstoneCount, useSyncEngine } from '@/hooks/useSync';
import { useToday } from '@/hooks/useToday';

const MAX_LISTED_RECORDS = 5;

/** Returns the record's name, and where the user finds it. */
function describeChange(change: Change, today: LocalDate): [string, string] {
  switch (change.kind) {
    case 'entry': {
      const { foodSnapshot, meal, date } = change.data;
      return [foodSnapshot.name, `${MEAL_LABELS[meal]} · ${formatRelativeDate(date, today)}`];
    }
    case 'favorite':
      return [change.data.foodSnapshot?.name ?? 'A favorite', 'Favorites'];
    case 'preset':
      return [change.data.name, 'Presets'];
    case 'customFood':
      return [change.data.name, 'My foods'];
    case 'goal':
      return ['A goal', 'Plan and goals'];
    case 'setting':
      return [change.id === 'units' ? 'Units' : 'Headline', 'Settings'];
  }
}

export function RefusedRecords({ refusedCount }: { refusedCount: number }): ReactNode {
  const changes = useRefusedChanges(MAX_LISTED_RECORDS);
  const deletedCount = useRefusedTombstoneCount();
  const sync = useSyncEngine();
  const today = useToday();
  const unlistedCount = refusedCount - changes.length;
  return (
    <>
      <RowCard>
        {changes.map((change) => {
          const [name, location] = describeChange(change, today);
          return (
            <ListRow
              key={`${change.kind}/${change.id}`}
              icon="alert-outline"
              title={name}
              subtitle={change.deleted ? `${location} · deleted` : location}
            />
          );
        })}
        {unlistedCount > 0 && <ListRow title={`And ${formatCount(unlistedCount, 'other')}`} />}
      </RowCard>
      {refusedCount > deletedCount && (
        <Notice>
          The server didn’t accept what’s listed here, so it’s only on this phone. Edit it, or tap
          Sync now to send it again.
        </Notice>
      )}
      {deletedCount > 0 && (
        <>
          <Notice>
            What you deleted can be cleared from this list. If your backup has an earlier version,
            that one comes back, and you can delete it again.
          </Notice>
          <Button
            variant="secondary"
            label={`Clear ${formatCount(deletedCount, 'deleted item')}`}
            onPress={sync.discardRefusedTombstones}
          />
        </>
      )}
    </>
  );
}
