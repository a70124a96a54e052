import { create } from 'zustand';

interface BackupRunState {
  /** Progress of the running backup, from 0 to 1, or null while none is running. */
  runFraction: number | null;
  /** The title of the record that stopped the latest run. The lock clears it. */
  damagedTitle: string | null;
}

export const useBackupStore = create<BackupRunState>(() => ({
  runFraction: null,
  damagedTitle: null,
}));
