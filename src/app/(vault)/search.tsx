import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentList } from '../../components/documents/DocumentList';
import { NoMatches } from '../../components/documents/NoMatches';
import { StackHeader } from '../../components/primitives/Headers';
import { Screen, ScrollContent } from '../../components/primitives/Screen';
import { SearchField } from '../../components/primitives/SearchField';
import { EmptyState, QueryFallback } from '../../components/primitives/States';
import { SPACING } from '../../constants/layout';
import { searchEntries } from '../../domain/search';
import { useSearchIndex } from '../../hooks/useVaultQueries';
import { formatCount } from '../../utils/format';

function SearchResults({ searchText }: { searchText: string }): ReactNode {
  const indexQuery = useSearchIndex();
  const results = useMemo(
    () => (searchText === '' ? [] : searchEntries(indexQuery.data ?? [], searchText)),
    [indexQuery.data, searchText],
  );

  if (results.length > 0)
    return (
      <DocumentList
        documents={results}
        caption={formatCount(results.length, 'result')}
        showsCategory
      />
    );
  if (searchText !== '' && !indexQuery.data) return <QueryFallback query={indexQuery} />;
  return (
    <ScrollContent style={styles.aboveKeyboard}>
      {searchText === '' ? (
        <EmptyState
          icon={Search}
          title="Find a document"
          advice="Search by its title, your notes or where the original is kept."
        />
      ) : (
        <NoMatches />
      )}
    </ScrollContent>
  );
}

export default function SearchScreen(): ReactNode {
  const [text, setText] = useState('');
  const searchText = useDeferredValue(text.trim());
  return (
    <Screen header={<StackHeader title="Search" />}>
      <View style={styles.field}>
        <SearchField label="Search documents" value={text} onChangeText={setText} autoFocus />
      </View>
      <SearchResults searchText={searchText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
  aboveKeyboard: { flexGrow: 0 },
});
