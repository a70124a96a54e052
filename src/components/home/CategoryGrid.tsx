import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { CATEGORY_IDS, CATEGORY_NAMES, type CategoryId } from '../../domain/categories';
import { useTextRelativeWidth } from '../../hooks/useLayout';
import { formatCount } from '../../utils/format';
import { CATEGORY_ICONS } from '../documents/categories';
import { Card } from '../primitives/Card';
import { IconBox } from '../primitives/IconBox';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

/** Below this, "Insurance" would clip in a quarter of the row. */
const MIN_FOUR_COLUMN_WIDTH = 350;

export function CategoryGrid({
  counts,
}: {
  counts: Partial<Record<CategoryId, number>>;
}): ReactNode {
  const flexBasis = useTextRelativeWidth() < MIN_FOUR_COLUMN_WIDTH ? '40%' : '20%';
  return (
    <View style={styles.grid}>
      {CATEGORY_IDS.map((category) => {
        const documentCount = counts[category] ?? 0;
        return (
          <Touchable
            key={category}
            accessibilityLabel={`${CATEGORY_NAMES[category]}, ${formatCount(documentCount, 'document')}`}
            onPress={() => router.navigate(`/category/${category}`)}
            style={{ flexBasis, flexGrow: 1 }}
          >
            <Card style={styles.tile}>
              <IconBox icon={CATEGORY_ICONS[category]} color={category} />
              <Text variant="label" style={styles.name}>
                {CATEGORY_NAMES[category]}
              </Text>
              <Text variant="caption" color="muted">
                {documentCount.toLocaleString()}
              </Text>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  tile: {
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingTop: 10,
    paddingBottom: SPACING.small,
  },
  name: { marginTop: SPACING.tiny },
});
