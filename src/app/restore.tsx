import { useState, type ReactNode } from 'react';

import { RestoreFlow } from '../components/backup/RestoreFlow';
import { RestoreSummary } from '../components/backup/RestoreSummary';
import { EMPTY_SHEET_FORM } from '../components/backup/SheetEntry';
import { LockScreen } from '../components/lock/LockScreen';
import { Button } from '../components/primitives/Button';
import { navigateBack } from '../components/primitives/Headers';
import type { RestoreResult } from '../services/backup/restoreBackup';
import { useSessionStore } from '../store/sessionStore';

export default function RestoreScreen(): ReactNode {
  const isUnlocked = useSessionStore((state) => state.session !== null);
  // Kept above the lock, so that looking up the sheet in another app loses no typed text.
  const [form, setForm] = useState(EMPTY_SHEET_FORM);
  const [result, setResult] = useState<RestoreResult | null>(null);

  if (!isUnlocked) {
    return (
      <LockScreen
        title="Unlock to restore"
        description="This phone’s own lock will protect your vault."
        secondaryActions={<Button label="Go back" variant="text" onPress={navigateBack} />}
        onBackPress={navigateBack}
      />
    );
  }
  if (result) return <RestoreSummary {...result} />;
  return <RestoreFlow form={form} onChangeForm={setForm} onSuccess={setResult} />;
}
