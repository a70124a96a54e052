import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactNode } from 'react';

import { DocumentDetails } from '../../components/documents/DocumentDetails';
import { KitExportDialog } from '../../components/guide/KitExportDialog';
import { Button } from '../../components/primitives/Button';
import { StackHeader } from '../../components/primitives/Headers';
import { Screen } from '../../components/primitives/Screen';
import { OpeningScreen } from '../../components/recipient/OpeningScreen';
import { PageViewer } from '../../components/viewer/PageViewer';
import type { ManifestDocument } from '../../kit/manifest';
import type { OpenedKit } from '../../kit/openKit';
import { createDocumentExport, getKitPageSources } from '../../services/export/exportFiles';
import { useOpenedKitStore } from '../../store/openedKitStore';

interface KitDocumentScreenProps {
  kit: OpenedKit;
  kitDocument: ManifestDocument;
}

function KitDocumentScreen({ kit, kitDocument }: KitDocumentScreenProps): ReactNode {
  const { title } = kitDocument;
  const [isExporting, setIsExporting] = useState(false);
  const sources = useMemo(() => getKitPageSources(kit, kitDocument), [kit, kitDocument]);
  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <Button label="Export a copy" icon={Share} isCompact onPress={() => setIsExporting(true)} />
      }
    >
      <PageViewer
        files={sources}
        title={title}
        passwordHint="The password may be in this document’s notes, or in a message."
      />
      <DocumentDetails details={kitDocument} />
      {isExporting && (
        <KitExportDialog
          file={createDocumentExport(title, sources)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}

export default function KitDocumentRoute(): ReactNode {
  const { documentIndex } = useLocalSearchParams<{ documentIndex: string }>();
  const kit = useOpenedKitStore(({ opening }) => (opening.status === 'open' ? opening.kit : null));
  const kitDocument = kit?.manifest.documents[Number(documentIndex)];
  return kit && kitDocument ? (
    <KitDocumentScreen kit={kit} kitDocument={kitDocument} />
  ) : (
    <OpeningScreen />
  );
}
