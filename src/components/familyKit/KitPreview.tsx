import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { CATEGORY_NAMES } from '../../domain/categories';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useKitPreview } from '../../hooks/useVaultQueries';
import { formatByteSize, formatCount, formatList } from '../../utils/format';
import { CATEGORY_ICONS } from '../documents/categories';
import { Button } from '../primitives/Button';
import { RowGroup } from '../primitives/Card';
import { IconBox } from '../primitives/IconBox';
import { ListRow } from '../primitives/ListRow';
import { Notice } from '../primitives/Notice';
import { QueryFallback } from '../primitives/States';
import { Text } from '../primitives/Text';

/** Shows what a build would hold and who could read it, with the button that starts it. */
export function KitPreview({ buildLabel }: { buildLabel: string }): ReactNode {
  const query = useKitPreview();
  const buildKit = usePlanGate('kit', () => router.navigate('/kit/build'));
  const addDocument = usePlanGate('documents', () => router.navigate('/document-form'));
  if (!query.data) return <QueryFallback query={query} />;

  const { documentCount, messageCount, sizeBytes, emptyCategories } = query.data;
  if (documentCount + messageCount === 0) {
    return (
      <>
        <Notice
          tone="primary"
          title="Add something first"
          advice="Your vault is empty, so there is nothing to put in a kit yet."
        />
        <Button label="Add a document" icon={Plus} onPress={addDocument} />
      </>
    );
  }

  const [firstEmptyCategory] = emptyCategories;
  const emptyCategoryNames = emptyCategories.map((category) => CATEGORY_NAMES[category]);
  return (
    <>
      <RowGroup>
        <ListRow
          title={`${formatCount(documentCount, 'document')}, ${formatCount(messageCount, 'message')}`}
          subtitle={`About ${formatByteSize(sizeBytes)}`}
          leading={<IconBox icon={Files} />}
        />
        {firstEmptyCategory && (
          <ListRow
            title={`Nothing in ${formatList(emptyCategoryNames, 'or')} yet`}
            subtitle="You can add it later and rebuild"
            leading={<IconBox icon={CATEGORY_ICONS[firstEmptyCategory]} color="muted" />}
            onPress={() => router.navigate(`/category/${firstEmptyCategory}`)}
          />
        )}
      </RowGroup>
      <Text variant="caption" color="muted">
        Whoever holds the card and the file can read everything, including every message. The
        vault’s name can be read without the card.
      </Text>
      <Button label={buildLabel} onPress={buildKit} />
    </>
  );
}
