import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { CATEGORY_NAMES } from '../../domain/categories';
import type { VaultDocument } from '../../domain/documents';
import { useAppData } from '../../hooks/useAppData';
import { formatExpiry, formatTimestamp } from '../../utils/format';
import { Card, RowGroup } from '../primitives/Card';
import { IconBox } from '../primitives/IconBox';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';

interface DocumentDetailsProps {
  details: Pick<
    VaultDocument,
    'category' | 'expiryDate' | 'lastReviewedAt' | 'originalLocation' | 'notes'
  >;
  badge?: ReactNode;
  children?: ReactNode;
}

/** The panel below the pages, for the owner and the recipient alike. */
export function DocumentDetails({ details, badge, children }: DocumentDetailsProps): ReactNode {
  const { today } = useAppData();
  const { category, expiryDate, lastReviewedAt, originalLocation, notes } = details;
  const reviewText = `Last reviewed ${formatTimestamp(lastReviewedAt)}`;
  return (
    <ScrollView tabIndex={0} style={styles.panel} contentContainerStyle={styles.content}>
      <ListRow
        title={CATEGORY_NAMES[category]}
        subtitle={
          expiryDate === null ? reviewText : `${formatExpiry(expiryDate, today)}\n${reviewText}`
        }
        detail={badge}
        style={styles.summary}
      />
      {originalLocation !== '' && (
        <RowGroup>
          <ListRow
            title={originalLocation}
            subtitle="Where the original is kept"
            leading={<IconBox icon={MapPin} />}
          />
        </RowGroup>
      )}
      {notes !== '' && (
        <Card>
          <Text variant="overline" color="muted">
            Notes
          </Text>
          <Text selectable>{notes}</Text>
        </Card>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '40%' },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  summary: { paddingHorizontal: 0, paddingVertical: 0 },
});
