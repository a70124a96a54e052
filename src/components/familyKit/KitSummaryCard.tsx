import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { KitRecord } from '../../domain/kitRecords';
import { useIsLargeText } from '../../hooks/useLayout';
import { formatShortKitId, getBuildDate } from '../../kit/identity';
import { formatDate } from '../../utils/format';
import { Badge } from '../primitives/Badge';
import { RowGroup } from '../primitives/Card';
import { IconBox } from '../primitives/IconBox';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import type { KitStatusDescription } from './kitStatus';

interface KitSummaryCardProps {
  kit: KitRecord;
  status: KitStatusDescription;
}

export function KitSummaryCard({ kit, status }: KitSummaryCardProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const statistics = [
    { count: kit.docCount, label: kit.docCount === 1 ? 'Document' : 'Documents' },
    { count: kit.messageCount, label: kit.messageCount === 1 ? 'Message' : 'Messages' },
    { count: kit.changesSince, label: kit.changesSince === 1 ? 'Change since' : 'Changes since' },
  ];
  const dividerStyle = { borderLeftWidth: 1, borderColor: colors.border };
  return (
    <RowGroup>
      <ListRow
        title={`Built ${formatDate(getBuildDate(kit.builtAt))}`}
        subtitle={`Kit ${formatShortKitId(kit.id)}`}
        subtitleVariant="monoCaption"
        leading={<IconBox icon={status.icon} color={status.color} />}
        detail={<Badge label={status.badgeLabel} color={status.color} />}
      />
      <View style={[styles.statistics, !isLargeText && styles.columns]}>
        {statistics.map(({ count, label }, index) => (
          <View
            key={label}
            accessible
            style={isLargeText ? styles.line : [styles.column, index > 0 && dividerStyle]}
          >
            <Text variant="title">{count.toLocaleString()}</Text>
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  statistics: { padding: SPACING.card },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.small,
  },
});
