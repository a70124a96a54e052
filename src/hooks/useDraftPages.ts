import { useEffect, useState } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { useVault } from '../contexts/VaultContext';
import { selectPages } from '../db/pages';
import type { PageRequest } from '../domain/drafts';
import type { Page } from '../domain/pages';
import { describeError, type ErrorDescription } from '../services/describeError';
import { describeRejection } from '../services/documents/describeRejection';
import { importStagedPages, type ImportResult } from '../services/documents/importPages';
import { pickPages } from '../services/documents/stagePages';
import { usePickerStore } from '../store/pickerStore';
import { useAction } from './useAction';
import { useVaultQuery } from './useVaultQueries';

/** Undefined while loading. */
export function useDraftPages(draftId: string): Page[] | undefined {
  return useVaultQuery(
    ['draftPages', draftId],
    ({ database }) => selectPages(database, 'draft_files', draftId),
    { isCached: false },
  ).data;
}

export interface PageImport {
  requestPages(request: PageRequest): void;
  isImporting: boolean;
  /** What went wrong with the latest request: one entry for each rejected file. */
  problems: ErrorDescription[];
  deniedPermission: 'camera' | 'photos' | null;
}

export function usePageImport(
  draftId: string,
  onImported: (result: ImportResult) => void,
): PageImport {
  const platform = usePlatform();
  const vault = useVault();
  const { isPicking, finishedPickCount } = usePickerStore();
  const [problems, setProblems] = useState<ErrorDescription[]>([]);
  const [deniedPermission, setDeniedPermission] = useState<PageImport['deniedPermission']>(null);
  const reportError = (error: unknown): void => setProblems([describeError(error)]);

  const picking = useAction(async (request: PageRequest) => {
    setProblems([]);
    setDeniedPermission(null);
    const { source } = request;
    if (source !== 'files' && !(await platform.permissions.requestPermission(source)))
      setDeniedPermission(source);
    else await pickPages(platform, draftId, request).catch(reportError);
  });

  const importing = useAction(async () => {
    const result = await importStagedPages(platform, vault, draftId).catch(reportError);
    if (!result) return;
    setProblems(result.rejectedFiles.map(describeRejection));
    onImported(result);
  });

  // Also runs on mount, for a picker that returned while the app was locked or closed.
  const importPages = importing.run;
  useEffect(() => importPages(), [finishedPickCount, importPages]);

  return {
    requestPages: picking.run,
    isImporting: isPicking || importing.isRunning,
    problems,
    deniedPermission,
  };
}
