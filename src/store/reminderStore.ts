import { create } from 'zustand';

import type { ReminderTarget } from '../domain/reminders';

/** Holds a pressed reminder until the vault is unlocked and can open its target. */
export const useReminderStore = create<{ pressedTarget: ReminderTarget | null }>(() => ({
  pressedTarget: null,
}));
