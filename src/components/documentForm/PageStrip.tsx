import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { countPdfs, type Page } from '../../domain/pages';
import { useIsLargeText } from '../../hooks/useLayout';
import { useVaultSnapshot } from '../../hooks/useVaultQueries';
import { readThumbnailUri } from '../../services/documents/readDocuments';
import { describeFiles } from '../documents/DocumentRow';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

function PageThumbnail({ page }: { page: Page }): ReactNode {
  const { colors } = useTheme();
  const { data: uri } = useVaultSnapshot(['thumbnail', page.id], (platform, vault) =>
    readThumbnailUri(platform, vault.key, page),
  );
  // Any other cache policy writes the decrypted image to disk or keeps it after a lock.
  if (uri)
    return (
      <Image
        source={{ uri }}
        cachePolicy="none"
        contentFit="cover"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    );
  const Icon = page.mimeType === 'application/pdf' ? FileText : ImageIcon;
  return <Icon size={32} strokeWidth={1.5} color={colors.muted} />;
}

interface PageStripProps {
  pages: readonly Page[];
  onSelect(page: Page): void;
}

export function PageStrip({ pages, onSelect }: PageStripProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const summary = (
    <View style={!isLargeText && styles.summary}>
      <Text variant="caption" color="muted">
        {describeFiles(pages.length, countPdfs(pages))}
      </Text>
      <Text variant="caption" color="muted">
        {pages.length === 1 ? 'Tap it to view or remove it' : 'Tap one to move or remove it'}
      </Text>
    </View>
  );
  return (
    <>
      <FlatList
        horizontal
        data={pages}
        initialNumToRender={5}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={isLargeText ? null : summary}
        style={styles.strip}
        contentContainerStyle={styles.content}
        renderItem={({ item: page, index }) => (
          <Touchable
            accessibilityLabel={`Page ${index + 1} of ${pages.length}`}
            onPress={() => onSelect(page)}
            style={[styles.page, { backgroundColor: colors.card, borderColor: colors.border }]}
          >
            <PageThumbnail page={page} />
            <View style={[styles.number, { backgroundColor: colors.text }]}>
              <Text variant="badge" color="background">
                {index + 1}
              </Text>
            </View>
          </Touchable>
        )}
      />
      {isLargeText && summary}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter },
  page: {
    width: 76,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: SPACING.small,
    borderWidth: 1,
    borderRadius: RADII.chip,
    overflow: 'hidden',
  },
  number: {
    position: 'absolute',
    left: SPACING.tiny,
    bottom: SPACING.tiny,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADII.capsule,
  },
  summary: { flex: 1, width: 120, justifyContent: 'center' },
});
