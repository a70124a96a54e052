import { useBackupStore } from '../../src/store/backupStore';
import { useOpenedKitStore } from '../../src/store/openedKitStore';
import { useOverlayStore } from '../../src/store/overlayStore';
import { usePickerStore } from '../../src/store/pickerStore';
import { useReminderStore } from '../../src/store/reminderStore';
import { useSessionStore } from '../../src/store/sessionStore';

const STORES = [
  useBackupStore,
  useOpenedKitStore,
  useOverlayStore,
  usePickerStore,
  useReminderStore,
  useSessionStore,
];

export function resetAppMemory() {
  for (const store of STORES) store.setState(store.getInitialState(), true);
}
