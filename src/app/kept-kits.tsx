import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { LockScreen } from '../components/lock/LockScreen';
import { Button } from '../components/primitives/Button';
import { RowGroup } from '../components/primitives/Card';
import { ConfirmDialog } from '../components/primitives/Dialog';
import { navigateBack, StackHeader } from '../components/primitives/Headers';
import { IconBox } from '../components/primitives/IconBox';
import { IconButton } from '../components/primitives/IconButton';
import { ListRowWithAction } from '../components/primitives/ListRow';
import { Screen, ScrollContent } from '../components/primitives/Screen';
import { EmptyState } from '../components/primitives/States';
import { usePlatform } from '../contexts/PlatformContext';
import type { KeptKit } from '../domain/kitRecords';
import { useAction } from '../hooks/useAction';
import { useAppData } from '../hooks/useAppData';
import { getBuildDate } from '../kit/identity';
import { openKeptKit, removeKeptKit } from '../services/recipient/keptKits';
import { useSessionStore } from '../store/sessionStore';
import { formatDate } from '../utils/format';

function KeptKitList(): ReactNode {
  const platform = usePlatform();
  const { keptKits } = useAppData();
  const [kitToRemove, setKitToRemove] = useState<KeptKit | null>(null);
  const closeDialog = (): void => setKitToRemove(null);
  const removal = useAction((keptKit: KeptKit) => removeKeptKit(platform, keptKit), {
    successMessage: 'Kit removed',
    onSuccess: closeDialog,
  });

  function openGuide(keptKit: KeptKit): void {
    void openKeptKit(platform, keptKit);
    router.navigate('/guide');
  }

  return (
    <Screen header={<StackHeader title="Kept on this phone" />}>
      <ScrollContent>
        {keptKits.length === 0 && (
          <EmptyState
            icon={Archive}
            color="muted"
            title="No kits are kept here"
            advice="Open a Family Kit, then choose “Keep on this device”."
          />
        )}
        {keptKits.map((keptKit) => (
          <RowGroup key={keptKit.id}>
            <ListRowWithAction
              title={keptKit.vaultName}
              subtitle={`Built ${formatDate(getBuildDate(keptKit.builtAt))}`}
              leading={<IconBox icon={Archive} />}
              onPress={() => openGuide(keptKit)}
              action={
                <IconButton
                  icon={Trash}
                  hasBackground={false}
                  accessibilityLabel={`Remove ${keptKit.vaultName}`}
                  onPress={() => setKitToRemove(keptKit)}
                />
              }
            />
          </RowGroup>
        ))}
      </ScrollContent>
      {kitToRemove && (
        <ConfirmDialog
          icon={Trash}
          title={`Remove “${kitToRemove.vaultName}”?`}
          message="To open it again you will need its card and its file."
          confirmLabel="Remove from this phone"
          isDestructive
          isBusy={removal.isRunning}
          onConfirm={() => removal.run(kitToRemove)}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

export default function KeptKitsScreen(): ReactNode {
  const isUnlocked = useSessionStore((state) => state.session !== null);
  if (isUnlocked) return <KeptKitList />;
  return (
    <LockScreen
      title="Your kept kits are locked"
      description="Unlock to read them."
      secondaryActions={<Button label="Go back" variant="text" onPress={navigateBack} />}
      onBackPress={navigateBack}
    />
  );
}
