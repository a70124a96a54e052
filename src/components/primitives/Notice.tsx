import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { getTint } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Text } from './Text';

const TONE_ICONS = { warning: TriangleAlert, primary: Info, success: CircleCheck };

export interface NoticeProps {
  title: string;
  advice?: string;
  /** A warning is announced to screen readers when it appears. */
  tone?: keyof typeof TONE_ICONS;
  icon?: LucideIcon;
  /** Buttons below the text. */
  children?: ReactNode;
}

export function Notice({
  title,
  advice,
  tone = 'warning',
  icon: Icon = TONE_ICONS[tone],
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();

  useEffect(() => {
    if (tone === 'warning') AccessibilityInfo.announceForAccessibility(title);
  }, [title, tone]);

  return (
    <View style={[styles.notice, { backgroundColor: getTint(colors, tone) }]}>
      <View accessible role={tone === 'warning' ? 'alert' : undefined} style={styles.message}>
        <Icon size={22} color={colors[tone]} />
        <View style={styles.text}>
          <Text variant="rowTitle">{title}</Text>
          {advice !== undefined && <Text variant="caption">{advice}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.gap, padding: SPACING.card, borderRadius: RADII.card },
  message: { flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1, gap: SPACING.tiny },
});
