import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsLargeText } from '../../hooks/useLayout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Partial<Omit<TouchableProps, 'children'>> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleVariant?: 'caption' | 'monoCaption';
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
  /** Text at the trailing edge, such as a badge. It moves below the subtitle when text is large. */
  detail?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleVariant = 'caption',
  leading,
  trailing,
  detail,
  style,
  accessibilityLabel = subtitle === undefined ? title : `${title}, ${subtitle}`,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isPressable = touchableProps.onPress !== undefined;
  const hasChevron = isPressable && trailing === undefined && detail === undefined && !isLargeText;

  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant={subtitleVariant} color="muted">
            {subtitle}
          </Text>
        )}
        {isLargeText && detail !== undefined && <View style={styles.stackedDetail}>{detail}</View>}
      </View>
      {!isLargeText && detail}
      {hasChevron ? <ChevronRight size={20} color={colors.muted} /> : trailing}
    </>
  );

  if (!isPressable) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

/** The action is the row's sibling, because a screen reader cannot reach a nested button. */
export function ListRowWithAction({
  action,
  ...rowProps
}: ListRowProps & { action: ReactNode }): ReactNode {
  return (
    <View style={styles.rowWithAction}>
      <ListRow {...rowProps} trailing={null} style={styles.besideAction} />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  rowWithAction: { flexDirection: 'row', paddingRight: SPACING.tiny },
  besideAction: { flex: 1, paddingRight: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  text: { flex: 1 },
  stackedDetail: { alignItems: 'flex-start', marginTop: SPACING.tiny },
});
