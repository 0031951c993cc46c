import { useEffect, useState } from 'react';

import type { SnapshotView } from '../../components/backup/SnapshotRestoreRow';
import { useAppState, useStore } from '../../hooks/useStore';
import { readSnapshot } from '../../store/restoreActions';

/** Reads the snapshot after each failed load. Returns null when there is no snapshot file. */
export function useSnapshot(): SnapshotView | null {
  const store = useStore();
  const loadStatus = useAppState((state) => state.loadStatus);
  const hasSnapshot = loadStatus.type === 'unreadable' && loadStatus.hasSnapshot;
  const [snapshot, setSnapshot] = useState<SnapshotView>({ status: 'reading' });

  useEffect(() => {
    if (hasSnapshot) void readSnapshot(store).then(setSnapshot);
  }, [store, hasSnapshot, loadStatus]);

  return hasSnapshot ? snapshot : null;
}
