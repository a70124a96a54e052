import { useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';

import type { Page } from '../../domain/pages';
import type { PageImport } from '../../hooks/useDraftPages';
import { Button } from '../primitives/Button';
import { ButtonRow } from '../primitives/ButtonRow';
import { Notice } from '../primitives/Notice';
import { PermissionNotice } from '../primitives/PermissionNotice';
import { Text } from '../primitives/Text';
import { PageMenu } from './PageMenu';
import { PageStrip } from './PageStrip';

const SOURCE_BUTTONS = [
  { source: 'camera', label: 'Scan', icon: Camera },
  { source: 'photos', label: 'Photos', icon: ImageIcon },
  { source: 'files', label: 'File', icon: FileText },
] as const;

interface PageEditorProps {
  draftId: string;
  pages: readonly Page[];
  pageImport: PageImport;
}

export function PageEditor({ draftId, pages, pageImport }: PageEditorProps): ReactNode {
  const { requestPages, isImporting, problems, deniedPermission } = pageImport;
  const [selectedPageId, setSelectedPageId] = useState(
    useLocalSearchParams<{ selectedPageId?: string }>().selectedPageId,
  );
  const selectedPage = pages.find((page) => page.id === selectedPageId);
  return (
    <>
      {pages.length > 0 ? (
        <PageStrip pages={pages} onSelect={(page) => setSelectedPageId(page.id)} />
      ) : (
        <Text color="muted">Scan the paper, or choose photos or a PDF of up to 50 MB.</Text>
      )}
      <ButtonRow>
        {SOURCE_BUTTONS.map(({ source, label, icon }) => (
          <Button
            key={source}
            label={label}
            icon={icon}
            variant="neutral"
            isDisabled={isImporting}
            onPress={() => requestPages({ source, replacedPageId: null })}
          />
        ))}
      </ButtonRow>
      {deniedPermission && (
        <PermissionNotice
          permission={deniedPermission}
          advice="Allow it in your phone’s Settings, or add a file instead."
        />
      )}
      {problems.map((problem, index) => (
        <Notice key={index} {...problem} />
      ))}
      {selectedPage && !isImporting && (
        <PageMenu
          draftId={draftId}
          pages={pages}
          page={selectedPage}
          onReplace={(source) => requestPages({ source, replacedPageId: selectedPage.id })}
          onClose={() => setSelectedPageId(undefined)}
        />
      )}
    </>
  );
}
