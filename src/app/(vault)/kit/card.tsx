import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';

import { CardPreview } from '../../../components/familyKit/CardPreview';
import { LatestKitScreen } from '../../../components/familyKit/LatestKitScreen';
import { PrintButtons } from '../../../components/keyEntry/PrintButtons';
import { Button } from '../../../components/primitives/Button';
import { ConfirmDialog } from '../../../components/primitives/Dialog';
import { navigateBack } from '../../../components/primitives/Headers';
import { Notice } from '../../../components/primitives/Notice';
import { BottomActions, ScrollContent } from '../../../components/primitives/Screen';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useVault } from '../../../contexts/VaultContext';
import type { KitRecord } from '../../../domain/kitRecords';
import { useAction } from '../../../hooks/useAction';
import { confirmCardPrinted } from '../../../services/familyKit/handOver';
import { printCard, saveCardPdf } from '../../../services/familyKit/kitCard';

const CONFIRMATIONS = {
  print: {
    title: 'Did the card print?',
    message: 'Check that the whole square code and the key are clear.',
    confirmLabel: 'Yes, it printed',
    cancelLabel: 'Not yet',
  },
  pdf: {
    title: 'The PDF is saved',
    message:
      'Keep it apart from the kit file: together they open everything. Once you have printed it, delete the PDF.',
    confirmLabel: 'Mark the card as done',
    cancelLabel: 'I’ll print it later',
  },
};

function KitCardContent({ kit }: { kit: KitRecord }): ReactNode {
  const platform = usePlatform();
  const vault = useVault();
  const [confirmationKind, setConfirmationKind] = useState<keyof typeof CONFIRMATIONS | null>(null);
  const printing = useAction(() => printCard(platform, vault, kit), {
    onSuccess: () => setConfirmationKind('print'),
  });
  const saving = useAction(() => saveCardPdf(platform, vault, kit), {
    onSuccess: () => setConfirmationKind('pdf'),
  });
  const confirmation = useAction(() => confirmCardPrinted(platform, kit.id), {
    onSuccess: navigateBack,
  });
  return (
    <ScrollContent>
      <CardPreview kit={kit} />
      <Notice
        tone="primary"
        title="Keep it apart from the file"
        advice="Give the card to someone you trust, or leave it with your will."
      />
      <BottomActions>
        <PrintButtons printing={printing} saving={saving} />
        {kit.cardPrintedAt === null && (
          <Button
            label="I have already printed it"
            variant="text"
            onPress={() => setConfirmationKind('print')}
          />
        )}
      </BottomActions>
      {confirmationKind && (
        <ConfirmDialog
          icon={Printer}
          {...CONFIRMATIONS[confirmationKind]}
          onConfirm={confirmation.run}
          onClose={() => setConfirmationKind(null)}
        />
      )}
    </ScrollContent>
  );
}

export default function KitCardScreen(): ReactNode {
  return <LatestKitScreen title="Print the card" content={KitCardContent} />;
}
