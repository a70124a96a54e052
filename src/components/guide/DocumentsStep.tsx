import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { CATEGORY_IDS, CATEGORY_NAMES, type CategoryId } from '../../domain/categories';
import { createSearchEntry, searchEntries } from '../../domain/search';
import type { ManifestDocument } from '../../kit/manifest';
import {
  createDocumentExport,
  createKitExport,
  getKitPageSources,
  type ExportFile,
} from '../../services/export/exportFiles';
import { formatCount } from '../../utils/format';
import { NoMatches } from '../documents/NoMatches';
import { Button } from '../primitives/Button';
import { RowGroupCell } from '../primitives/Card';
import { SearchField } from '../primitives/SearchField';
import { SectionHeading } from '../primitives/SectionHeading';
import { VirtualList } from '../primitives/VirtualList';
import { GuideHeading, type GuideStepProps } from './GuideHeading';
import { KitDocumentRow } from './KitDocumentRow';
import { KitExportDialog } from './KitExportDialog';

interface ListItem {
  id: string;
  kitDocument: ManifestDocument;
  indexInCategory: number;
  categorySize: number;
}

function groupByCategory(documents: readonly ManifestDocument[]): ListItem[] {
  return CATEGORY_IDS.flatMap((categoryId) =>
    documents
      .filter(({ category }) => category === categoryId)
      .map((kitDocument, indexInCategory, group) => ({
        id: kitDocument.id,
        kitDocument,
        indexInCategory,
        categorySize: group.length,
      })),
  );
}

interface DocumentsStepProps extends GuideStepProps {
  /** Limits the list to one category. */
  category: CategoryId | null;
  onShowAll(): void;
}

export function DocumentsStep({
  kit,
  position,
  category,
  onShowAll,
}: DocumentsStepProps): ReactNode {
  const [text, setText] = useState('');
  const [exportFile, setExportFile] = useState<ExportFile | null>(null);
  const searchText = useDeferredValue(text.trim());
  const isSearching = searchText !== '';

  const documents = useMemo(
    () => kit.manifest.documents.filter((entry) => !category || entry.category === category),
    [category, kit],
  );
  const searchIndex = useMemo(
    () => (isSearching ? documents.map(createSearchEntry) : null),
    [documents, isSearching],
  );
  const items = useMemo(
    () => groupByCategory(searchIndex ? searchEntries(searchIndex, searchText) : documents),
    [documents, searchIndex, searchText],
  );

  const header = (
    <View style={styles.header}>
      <GuideHeading position={position} title={formatCount(documents.length, 'document')} />
      <SearchField label="Search this kit" value={text} onChangeText={setText} />
    </View>
  );
  const footer = (
    <View style={styles.section}>
      {items.length === 0 && <NoMatches />}
      {category && <Button label="Show all documents" variant="text" onPress={onShowAll} />}
      {!category && !isSearching && (
        <Button
          label="Export everything"
          variant="text"
          onPress={() => setExportFile(createKitExport(kit))}
        />
      )}
    </View>
  );

  const renderItem = ({ kitDocument, indexInCategory, categorySize }: ListItem): ReactElement => (
    <>
      {indexInCategory === 0 && (
        <View style={styles.section}>
          <SectionHeading
            variant="overline"
            title={`${CATEGORY_NAMES[kitDocument.category]} · ${categorySize}`}
          />
        </View>
      )}
      <RowGroupCell isFirst={indexInCategory === 0} isLast={indexInCategory === categorySize - 1}>
        <KitDocumentRow
          kitDocument={kitDocument}
          onExport={() =>
            setExportFile(
              createDocumentExport(kitDocument.title, getKitPageSources(kit, kitDocument)),
            )
          }
          onOpen={() =>
            router.navigate({
              pathname: '/kit-document',
              params: { documentIndex: kit.manifest.documents.indexOf(kitDocument) },
            })
          }
        />
      </RowGroupCell>
    </>
  );

  return (
    <>
      <VirtualList
        items={items}
        renderItem={renderItem}
        header={header}
        footer={footer}
        bottomClearance={0}
      />
      {exportFile && <KitExportDialog file={exportFile} onClose={() => setExportFile(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
  section: { marginTop: SPACING.gap, marginBottom: SPACING.small },
});
