import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import type { PageSource } from '../../domain/drafts';
import type { Page } from '../../domain/pages';
import { useAction } from '../../hooks/useAction';
import { moveDraftPage, removeDraftPage } from '../../services/documents/draftPages';
import { ActionSheet, type MenuAction } from '../primitives/MenuSheets';

interface PageMenuProps {
  draftId: string;
  pages: readonly Page[];
  page: Page;
  onReplace(source: PageSource): void;
  onClose(): void;
}

export function PageMenu({ draftId, pages, page, onReplace, onClose }: PageMenuProps): ReactNode {
  const platform = usePlatform();
  const pageIndex = pages.indexOf(page);
  const moving = useAction((targetIndex: number) =>
    moveDraftPage(platform, draftId, page, targetIndex),
  );
  const removal = useAction(() => removeDraftPage(platform, draftId, page));

  const actions: MenuAction[] = [
    {
      label: 'View',
      icon: Eye,
      onPress: () => router.navigate({ pathname: '/page-preview', params: { draftId, pageIndex } }),
    },
    {
      label: 'Move earlier',
      icon: ArrowLeft,
      isHidden: pageIndex === 0,
      onPress: () => moving.run(pageIndex - 1),
    },
    {
      label: 'Move later',
      icon: ArrowRight,
      isHidden: pageIndex === pages.length - 1,
      onPress: () => moving.run(pageIndex + 1),
    },
    { label: 'Replace with a scan', icon: Camera, onPress: () => onReplace('camera') },
    { label: 'Replace with a photo', icon: ImageIcon, onPress: () => onReplace('photos') },
    { label: 'Replace with a file', icon: FileText, onPress: () => onReplace('files') },
    { label: 'Remove', icon: Trash, isDestructive: true, onPress: removal.run },
  ];
  return <ActionSheet title={`Page ${pageIndex + 1}`} actions={actions} onClose={onClose} />;
}
