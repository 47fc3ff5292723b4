import { ConnectionError } from '@/api/errors';
import type { SyncPage } from '@/api/types';

import { MAX_BATCH_SIZE } from './savedState';
import type { SyncContext } from './state';

/** Growth is slower than the halving, so that most requests on a slow link succeed. */
const GROWTH_FACTOR = 1.25;

/** Returns the page of `request`. A timeout halves `batchSize`, and a success increases it. */
export async function adaptBatchSize(
  { state }: SyncContext,
  request: Promise<SyncPage>,
): Promise<SyncPage> {
  const { batchSize } = state.getState();
  try {
    const page = await request;
    state.setState({ batchSize: Math.min(MAX_BATCH_SIZE, Math.ceil(batchSize * GROWTH_FACTOR)) });
    return page;
  } catch (error) {
    if (error instanceof ConnectionError && error.isTimeout) {
      state.setState({ batchSize: Math.ceil(batchSize / 2) });
    }
    throw error;
  }
}
