import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { countPdfs, getTotalSize } from '../../domain/pages';
import type { ManifestDocument } from '../../kit/manifest';
import { formatByteSize } from '../../utils/format';
import { CATEGORY_ICONS } from '../documents/categories';
import { describeFiles } from '../documents/DocumentRow';
import { IconBox } from '../primitives/IconBox';
import { IconButton } from '../primitives/IconButton';
import { ListRowWithAction } from '../primitives/ListRow';

interface KitDocumentRowProps {
  kitDocument: ManifestDocument;
  onOpen(): void;
  onExport(): void;
}

export function KitDocumentRow({ kitDocument, onOpen, onExport }: KitDocumentRowProps): ReactNode {
  const { title, category, originalLocation, pages } = kitDocument;
  const subtitle =
    originalLocation === ''
      ? `${describeFiles(pages.length, countPdfs(pages))} · ${formatByteSize(getTotalSize(pages))}`
      : `Original: ${originalLocation}`;
  return (
    <ListRowWithAction
      title={title}
      subtitle={subtitle}
      leading={<IconBox icon={CATEGORY_ICONS[category]} color={category} />}
      onPress={onOpen}
      action={
        <IconButton
          icon={Share}
          color="primary"
          hasBackground={false}
          accessibilityLabel={`Export ${title}`}
          onPress={onExport}
        />
      }
    />
  );
}
