import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import { useRestore } from '../../hooks/useRestore';
import type { RestoreResult } from '../../services/backup/restoreBackup';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { navigateBack } from '../primitives/Headers';
import { Notice } from '../primitives/Notice';
import { ProgressBar } from '../primitives/Progress';
import { BottomActions, Screen, ScrollContent } from '../primitives/Screen';
import { EmptyState } from '../primitives/States';
import { EMPTY_SHEET_FORM, SheetEntry, type SheetForm } from './SheetEntry';

interface RestoreFlowProps {
  form: SheetForm;
  onChangeForm(form: SheetForm): void;
  onSuccess(result: RestoreResult): void;
}

/** Holds the backup key, so it is mounted only while the app is unlocked. */
export function RestoreFlow({ form, onChangeForm, onSuccess }: RestoreFlowProps): ReactNode {
  const [backupKey, setBackupKey] = useState<Uint8Array | null>(null);
  const { startRestore, fraction, failure } = useRestore(onSuccess);

  function enterKey(enteredKey: Uint8Array): void {
    onChangeForm({ ...EMPTY_SHEET_FORM, wasSubmitted: true });
    setBackupKey(enteredKey);
    startRestore(enteredKey);
  }

  function discardKey(): void {
    onChangeForm(EMPTY_SHEET_FORM);
    setBackupKey(null);
  }

  if (!backupKey)
    return <SheetEntry form={form} onChangeForm={onChangeForm} onEnterKey={enterKey} />;
  return (
    <Screen>
      <ScrollContent>
        {failure ? (
          <EmptyState
            icon={TriangleAlert}
            color="warning"
            title="The restore didn’t finish"
            advice="Nothing has been lost."
          >
            <Notice {...failure} />
          </EmptyState>
        ) : (
          <EmptyState
            icon={CloudDownload}
            title="Restoring your backup"
            advice="Keep Hearthfile open until it finishes."
          >
            <Card>
              <ProgressBar
                label={fraction === null ? 'Finding your vaults' : 'Downloading and checking'}
                fraction={fraction ?? 0}
              />
            </Card>
          </EmptyState>
        )}
        <BottomActions>
          {failure && <Button label="Try again" onPress={() => startRestore(backupKey)} />}
          {failure && <Button label="Use another sheet" variant="neutral" onPress={discardKey} />}
          <Button label="Cancel" variant={failure ? 'text' : 'neutral'} onPress={navigateBack} />
        </BottomActions>
      </ScrollContent>
    </Screen>
  );
}
