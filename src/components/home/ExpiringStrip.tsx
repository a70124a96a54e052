import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { DocumentSummary } from '../../domain/documents';
import { useAppData } from '../../hooks/useAppData';
import { useFontScale } from '../../hooks/useLayout';
import { countDaysBetween, type CalendarDate } from '../../utils/dates';
import { formatDate, formatDayAndMonth } from '../../utils/format';
import { CATEGORY_ICONS } from '../documents/categories';
import { Badge, type BadgeProps } from '../primitives/Badge';
import { Card } from '../primitives/Card';
import { IconBox } from '../primitives/IconBox';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const CARD_WIDTH = 156;

function describeExpiry(expiryDate: CalendarDate, today: CalendarDate): BadgeProps {
  const dayCount = countDaysBetween(today, expiryDate);
  if (dayCount >= 0)
    return { label: ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`, color: 'warning' };
  const formatExpiry = dayCount > -365 ? formatDayAndMonth : formatDate;
  return { label: `Expired ${formatExpiry(expiryDate)}`, color: 'danger' };
}

export function ExpiringStrip({ documents }: { documents: readonly DocumentSummary[] }): ReactNode {
  const { today } = useAppData();
  const width = CARD_WIDTH * Math.min(useFontScale(), 1.6);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {documents.map(({ id, title, category, expiryDate }) => {
        const badge = describeExpiry(expiryDate ?? today, today);
        return (
          <Touchable
            key={id}
            accessibilityLabel={`${title}, ${badge.label}`}
            onPress={() => router.navigate(`/document/${id}`)}
            style={{ width }}
          >
            <Card style={styles.card}>
              <IconBox icon={CATEGORY_ICONS[category]} color={category} size="small" />
              <Text variant="rowTitle" numberOfLines={2}>
                {title}
              </Text>
              <Badge {...badge} />
            </Card>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  cards: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
  card: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
    padding: SPACING.gap,
  },
});
