import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { CATEGORY_NAMES, type CategoryId } from '../../domain/categories';
import { Button } from '../primitives/Button';
import { RowGroup } from '../primitives/Card';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import type { Advice } from './advice';

interface AdviceListProps {
  title: string;
  items: readonly Advice[];
  isExpanded: boolean;
  /** The categories that have documents in this kit. Only these are linked. */
  usedCategories: ReadonlySet<CategoryId>;
  onToggle(): void;
  onOpenCategory(category: CategoryId): void;
}

export function AdviceList({
  title,
  items,
  isExpanded,
  usedCategories,
  onToggle,
  onOpenCategory,
}: AdviceListProps): ReactNode {
  const { colors } = useTheme();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  const renderLink = (category: CategoryId): ReactNode => (
    <Button
      key={category}
      label={CATEGORY_NAMES[category]}
      accessibilityLabel={`See ${CATEGORY_NAMES[category]} documents`}
      variant="text"
      trailingIcon={ChevronRight}
      onPress={() => onOpenCategory(category)}
      style={styles.link}
    />
  );

  return (
    <RowGroup>
      <ListRow
        title={title}
        aria-expanded={isExpanded}
        trailing={<Chevron size={20} color={colors.muted} />}
        onPress={onToggle}
        style={styles.header}
      />
      {isExpanded &&
        items.map((item, index) => (
          <View key={item.title} style={styles.item}>
            <Text variant="rowTitle">{`${index + 1}. ${item.title}`}</Text>
            <Text color="muted">{item.text}</Text>
            <View style={styles.links}>
              {item.categories.filter((category) => usedCategories.has(category)).map(renderLink)}
            </View>
          </View>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.gutter },
  item: { gap: 2, padding: SPACING.card },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gutter },
  link: { gap: 0, paddingHorizontal: 0, marginBottom: -SPACING.small },
});
