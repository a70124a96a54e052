import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import VaultIcon from 'lucide-react-native/icons/vault';
import type { ReactNode } from 'react';

import type { RestoreResult, VaultOutcome } from '../../services/backup/restoreBackup';
import { formatCount, formatTimestamp } from '../../utils/format';
import { Button } from '../primitives/Button';
import { RowGroup } from '../primitives/Card';
import { IconBox } from '../primitives/IconBox';
import { ListRow } from '../primitives/ListRow';
import { Notice } from '../primitives/Notice';
import { Screen, ScrollContent } from '../primitives/Screen';
import { EmptyState } from '../primitives/States';

function describeOutcome(outcome: VaultOutcome): string {
  switch (outcome.kind) {
    case 'downloaded':
      return `${formatCount(outcome.documentCount, 'document')} and ${formatCount(outcome.messageCount, 'message')}\nSaved ${formatTimestamp(outcome.savedAt)}`;
    case 'unlocked':
      return 'Its key is back, with everything that was in it';
    case 'kept':
      return 'Already on this phone, so left as it is';
  }
}

export function RestoreSummary({ vaults, otherSheetCount }: RestoreResult): ReactNode {
  const hasRestoredVault = vaults.some(({ kind }) => kind !== 'kept');
  return (
    <Screen
      footer={
        <Button
          label="Open my vault"
          trailingIcon={ArrowRight}
          onPress={() => router.dismissTo('/')}
        />
      }
    >
      <ScrollContent>
        <EmptyState
          icon={CloudCheck}
          color="success"
          title={hasRestoredVault ? 'Your backup is restored' : 'Nothing new to restore'}
          advice="Backup carries on from this phone. Keep your recovery sheet: it still works."
        >
          <RowGroup>
            {vaults.map((outcome) => (
              <ListRow
                key={outcome.id}
                title={outcome.name}
                subtitle={describeOutcome(outcome)}
                leading={
                  <IconBox icon={VaultIcon} color={outcome.kind === 'kept' ? 'muted' : 'primary'} />
                }
              />
            ))}
          </RowGroup>
          {otherSheetCount > 0 && (
            <Notice
              title={`This sheet didn’t open ${formatCount(otherSheetCount, 'other vault')}`}
              advice="If you have another recovery sheet, restore again with that one."
            />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
