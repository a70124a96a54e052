import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { usePlatform } from '../contexts/PlatformContext';
import { useVault } from '../contexts/VaultContext';
import type { CategoryId } from '../domain/categories';
import type { DocumentSummary, VaultDocument } from '../domain/documents';
import type { Message } from '../domain/messages';
import type { SearchEntry } from '../domain/search';
import type { UnlockedVault } from '../domain/vaults';
import type { Platform } from '../platform';
import {
  buildSearchIndex,
  findDocument,
  listCategoryDocuments,
} from '../services/documents/readDocuments';
import { previewKit, type KitPreview } from '../services/familyKit/kitContents';
import { listMessages } from '../services/messages';
import { getVaultOverview, type VaultOverview } from '../services/vaults/vaultOverview';
import { DECRYPTED_KEY_PREFIX } from './queryClient';

type VaultLoader<Data> = (platform: Platform, vault: UnlockedVault) => Promise<Data>;

/** Loads data of the active vault. After a change it reloads once its screen has focus. */
export function useVaultQuery<Data>(
  key: readonly unknown[],
  loadData: VaultLoader<Data>,
  { isCached } = { isCached: true },
): UseQueryResult<Data> {
  const platform = usePlatform();
  const vault = useVault();
  return useQuery({
    queryKey: [DECRYPTED_KEY_PREFIX, vault.id, ...key],
    queryFn: () => loadData(platform, vault),
    enabled: useIsFocused(),
    gcTime: isCached ? Infinity : 0,
  });
}

/** Loads once for the component, never reloads, and drops the data when the component unmounts. */
export function useVaultSnapshot<Data>(
  key: readonly unknown[],
  loadData: VaultLoader<Data>,
): UseQueryResult<Data> {
  const platform = usePlatform();
  const vault = useVault();
  const queryKey = [DECRYPTED_KEY_PREFIX, vault.id, ...key];
  return useQuery({
    queryKey,
    queryFn: () => loadData(platform, vault),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useVaultOverview(): UseQueryResult<VaultOverview> {
  return useVaultQuery(['overview'], getVaultOverview);
}

export function useCategoryDocuments(category: CategoryId): UseQueryResult<DocumentSummary[]> {
  return useVaultQuery(['category', category], (platform, vault) =>
    listCategoryDocuments(platform, vault, category),
  );
}

export function useDocument(documentId: string): UseQueryResult<VaultDocument | null> {
  return useVaultQuery(['document', documentId], (platform, vault) =>
    findDocument(platform, vault, documentId),
  );
}

export function useSearchIndex(): UseQueryResult<SearchEntry<DocumentSummary>[]> {
  return useVaultQuery(['searchIndex'], buildSearchIndex);
}

export function useMessages(): UseQueryResult<Message[]> {
  return useVaultQuery(['messages'], listMessages);
}

export function useKitPreview(): UseQueryResult<KitPreview> {
  return useVaultQuery(['kitPreview'], previewKit);
}
