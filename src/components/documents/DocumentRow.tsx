import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import { CATEGORY_NAMES } from '../../domain/categories';
import type { DocumentSummary } from '../../domain/documents';
import { getFreshness } from '../../domain/freshness';
import type { CalendarDate } from '../../utils/dates';
import { formatCount, formatExpiry } from '../../utils/format';
import { IconBox } from '../primitives/IconBox';
import { ListRow } from '../primitives/ListRow';
import { FRESHNESS_BADGES, FreshnessBadge } from './FreshnessBadge';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A PDF can hold any number of pages, so only images are counted as pages. */
export function describeFiles(fileCount: number, pdfCount: number): string {
  if (pdfCount === 0) return formatCount(fileCount, 'page');
  return fileCount === 1 ? 'PDF' : formatCount(fileCount, 'file');
}

interface DocumentRowProps {
  summary: DocumentSummary;
  today: CalendarDate;
  showsCategory: boolean;
  onDelete(): void;
}

export function DocumentRow({
  summary,
  today,
  showsCategory,
  onDelete,
}: DocumentRowProps): ReactNode {
  const { colors } = useTheme();
  const { id, title, category, expiryDate, pageCount, pdfCount } = summary;
  const freshness = getFreshness(summary, today);
  const expiryText =
    expiryDate === null
      ? `No expiry · ${describeFiles(pageCount, pdfCount)}`
      : formatExpiry(expiryDate, today);
  const subtitle = showsCategory ? `${CATEGORY_NAMES[category]} · ${expiryText}` : expiryText;
  return (
    <SwipeToDelete rowId={id} accessibilityLabel={`Delete ${title}`} onDelete={onDelete}>
      {(isSwipedOpen) => (
        <ListRow
          title={title}
          subtitle={subtitle}
          leading={<IconBox icon={pdfCount > 0 ? FileText : ImageIcon} color={category} />}
          detail={<FreshnessBadge freshness={freshness} />}
          accessibilityLabel={`${title}, ${FRESHNESS_BADGES[freshness].label}, ${subtitle}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onDelete}
          onPress={() => !isSwipedOpen && router.navigate(`/document/${id}`)}
          style={{ backgroundColor: colors.card }}
        />
      )}
    </SwipeToDelete>
  );
}
