import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_HINTS, CATEGORY_ICONS } from '../../../components/documents/categories';
import { DocumentList } from '../../../components/documents/DocumentList';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../../../components/primitives/AddButton';
import { Button } from '../../../components/primitives/Button';
import { StackHeader } from '../../../components/primitives/Headers';
import { IconButton } from '../../../components/primitives/IconButton';
import { OptionSheet } from '../../../components/primitives/MenuSheets';
import { Screen, ScrollContent } from '../../../components/primitives/Screen';
import { SectionHeading } from '../../../components/primitives/SectionHeading';
import { EmptyState, QueryFallback } from '../../../components/primitives/States';
import { Text } from '../../../components/primitives/Text';
import { SPACING } from '../../../constants/layout';
import { CATEGORY_NAMES, isCategoryId, type CategoryId } from '../../../domain/categories';
import type { DocumentSummary } from '../../../domain/documents';
import { getFreshness } from '../../../domain/freshness';
import { sortDocuments } from '../../../domain/sorting';
import { useAppData, useUpdateSettings } from '../../../hooks/useAppData';
import { useBottomInset } from '../../../hooks/useLayout';
import { usePlanGate } from '../../../hooks/usePlanGate';
import { useCategoryDocuments } from '../../../hooks/useVaultQueries';
import type { CalendarDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/format';

const SORT_OPTIONS = [
  { value: 'expiry', label: 'Expiry date' },
  { value: 'title', label: 'Title' },
  { value: 'newest', label: 'Newest first' },
] as const;

function describeDocuments(documents: readonly DocumentSummary[], today: CalendarDate): string {
  const total = formatCount(documents.length, 'document');
  const attentionCount = documents.filter(
    (summary) => getFreshness(summary, today) !== 'current',
  ).length;
  if (attentionCount === 0) return total;
  return `${total} · ${attentionCount.toLocaleString()} ${attentionCount === 1 ? 'needs' : 'need'} attention`;
}

function CategoryScreen({ category }: { category: CategoryId }): ReactNode {
  const {
    settings: { sortOrder },
    today,
  } = useAppData();
  const updateSettings = useUpdateSettings();
  const bottomInset = useBottomInset();
  const [isSorting, setIsSorting] = useState(false);
  const query = useCategoryDocuments(category);
  const documents = useMemo(
    () => sortDocuments(query.data ?? [], sortOrder),
    [query.data, sortOrder],
  );
  const caption = useMemo(() => describeDocuments(documents, today), [documents, today]);
  const addDocument = usePlanGate('documents', () =>
    router.navigate({ pathname: '/document-form', params: { category } }),
  );

  const header = (
    <StackHeader title={CATEGORY_NAMES[category]}>
      {documents.length > 1 && (
        <IconButton
          icon={ArrowUpDown}
          accessibilityLabel="Sort documents"
          onPress={() => setIsSorting(true)}
        />
      )}
    </StackHeader>
  );
  const hint = (
    <View style={styles.hint}>
      <SectionHeading title="Often kept here" variant="overline" />
      <Text color="muted">{CATEGORY_HINTS[category]}</Text>
    </View>
  );

  return (
    <Screen header={header}>
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <ScrollContent>
          <EmptyState
            icon={CATEGORY_ICONS[category]}
            color={category}
            title={`No documents in ${CATEGORY_NAMES[category]} yet`}
            advice={CATEGORY_HINTS[category]}
          />
          <Button label="Add document" icon={Plus} onPress={addDocument} />
        </ScrollContent>
      )}
      {documents.length > 0 && (
        <>
          <DocumentList
            key={sortOrder}
            documents={documents}
            caption={caption}
            footer={hint}
            bottomClearance={bottomInset + ADD_BUTTON_CLEARANCE}
          />
          <AddButton accessibilityLabel="Add document" bottom={bottomInset} onPress={addDocument} />
        </>
      )}
      {isSorting && (
        <OptionSheet
          title="Sort by"
          options={SORT_OPTIONS}
          value={sortOrder}
          onChange={(value) => updateSettings({ sortOrder: value })}
          onClose={() => setIsSorting(false)}
        />
      )}
    </Screen>
  );
}

export default function CategoryRoute(): ReactNode {
  const { categoryId } = useLocalSearchParams();
  return isCategoryId(categoryId) ? (
    <CategoryScreen category={categoryId} />
  ) : (
    <Redirect href="/" />
  );
}

const styles = StyleSheet.create({ hint: { gap: SPACING.small, marginTop: SPACING.gutter } });
