import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Button } from '../../components/primitives/Button';
import { navigateBack, StackHeader } from '../../components/primitives/Headers';
import { Screen } from '../../components/primitives/Screen';
import { LoadingState } from '../../components/primitives/States';
import { PageViewer } from '../../components/viewer/PageViewer';
import { usePlatform } from '../../contexts/PlatformContext';
import { useVault } from '../../contexts/VaultContext';
import { useDraftPages } from '../../hooks/useDraftPages';
import { createPageSource } from '../../services/documents/readDocuments';

export default function PagePreviewScreen(): ReactNode {
  const platform = usePlatform();
  const { key } = useVault();
  const { draftId, pageIndex } = useLocalSearchParams<{ draftId: string; pageIndex: string }>();
  const page = useDraftPages(draftId)?.[Number(pageIndex)];
  const sources = useMemo(
    () => page && [createPageSource(platform, key, page)],
    [key, page, platform],
  );
  const title = `Page ${Number(pageIndex) + 1}`;
  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={<Button label="Done" variant="neutral" onPress={navigateBack} />}
    >
      {sources ? <PageViewer files={sources} title={title} /> : <LoadingState />}
    </Screen>
  );
}
