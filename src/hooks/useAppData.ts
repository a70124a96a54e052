// Queries over data that is stored unencrypted, and so is available while the app is locked.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePlatform } from '../contexts/PlatformContext';
import { selectBackupState } from '../db/backupState';
import { selectKeptKits } from '../db/keptKits';
import { selectSettings, updateSettings } from '../db/settings';
import { selectVaults, updateDefaultVault } from '../db/vaults';
import type { BackupState } from '../domain/backup';
import type { KeptKit } from '../domain/kitRecords';
import type { PlanStatus } from '../domain/plans';
import type { Settings } from '../domain/settings';
import type { Vault } from '../domain/vaults';
import { getPlanStatus } from '../services/plans/planLimits';
import { toCalendarDate, type CalendarDate } from '../utils/dates';
import { useAction } from './useAction';

export interface AppData {
  vaults: Vault[];
  keptKits: KeptKit[];
  settings: Settings;
  plan: PlanStatus;
  backup: BackupState;
  today: CalendarDate;
}

/** Often enough that "today" and a lapsing plan follow the clock while the app stays open. */
const REFRESH_INTERVAL_MS = 60_000;

export function useAppDataQuery({ isEnabled }: { isEnabled: boolean }): UseQueryResult<AppData> {
  const { clock, database } = usePlatform();
  return useQuery({
    queryKey: ['appData'],
    enabled: isEnabled,
    refetchInterval: REFRESH_INTERVAL_MS,
    queryFn: async () => ({
      vaults: await selectVaults(database),
      keptKits: await selectKeptKits(database),
      settings: await selectSettings(database),
      plan: await getPlanStatus(database, clock.getNow()),
      backup: await selectBackupState(database),
      today: toCalendarDate(clock.getNow()),
    }),
  });
}

/** The root layout renders no screen until this data has loaded. */
export function useAppData(): AppData {
  const { data } = useAppDataQuery({ isEnabled: false });
  if (!data) throw new Error('useAppData was called before the appData query had loaded');
  return data;
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { database } = usePlatform();
  return useAction((changes: Partial<Settings>) => updateSettings(database, changes)).run;
}

export function useSwitchVault(): (vaultId: string) => void {
  const { database } = usePlatform();
  return useAction((vaultId: string) => updateDefaultVault(database, vaultId)).run;
}
