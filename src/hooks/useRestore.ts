import { useEffect, useRef, useState } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { restoreBackup, type RestoreResult } from '../services/backup/restoreBackup';
import type { ErrorDescription } from '../services/describeError';
import { useAction } from './useAction';
import { useKeepAwake } from './useDevice';

interface Restore {
  startRestore(backupKey: Uint8Array): void;
  /** From 0 to 1, or null until the first page downloads. */
  fraction: number | null;
  failure: ErrorDescription | null;
}

/** Unmounting the component cancels the restore. */
export function useRestore(onSuccess: (result: RestoreResult) => void): Restore {
  const platform = usePlatform();
  const [fraction, setFraction] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const restoration = useAction(
    (backupKey: Uint8Array) => {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      setFraction(null);
      return restoreBackup(platform, backupKey, { signal, onProgress: setFraction });
    },
    { isFailureInline: true, onSuccess },
  );
  useKeepAwake(restoration.isRunning);
  useEffect(() => () => abortControllerRef.current?.abort(), []);
  return { startRestore: restoration.run, fraction, failure: restoration.failure };
}
