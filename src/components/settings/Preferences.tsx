import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';

import { AUTO_LOCK_DELAYS_SECONDS } from '../../domain/settings';
import { useAppData, useUpdateSettings } from '../../hooks/useAppData';
import { formatHour } from '../../utils/format';
import { RowGroup } from '../primitives/Card';
import type { ChoiceProps } from '../primitives/Choices';
import { IconBox } from '../primitives/IconBox';
import { ListRow } from '../primitives/ListRow';
import { OptionSheet } from '../primitives/MenuSheets';
import { PermissionNotice } from '../primitives/PermissionNotice';

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: formatHour(hour),
}));
const AUTO_LOCK_OPTIONS = AUTO_LOCK_DELAYS_SECONDS.map((value) => ({
  value,
  label: `After ${value} seconds away`,
}));
const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Same as the phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

interface PreferenceRowProps<Value> extends Omit<ChoiceProps<Value>, 'accessibilityLabel'> {
  title: string;
  icon: LucideIcon;
}

function PreferenceRow<Value>({ icon, ...choice }: PreferenceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <ListRow
        title={choice.title}
        subtitle={selectedOption?.label}
        leading={<IconBox icon={icon} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function Preferences(): ReactNode {
  const { settings } = useAppData();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <RowGroup>
        <PreferenceRow
          title="Reminder time"
          icon={Bell}
          options={HOUR_OPTIONS}
          value={settings.reminderHour}
          onChange={(reminderHour) => updateSettings({ reminderHour })}
        />
        <PreferenceRow
          title="Auto-lock"
          icon={Timer}
          options={AUTO_LOCK_OPTIONS}
          value={settings.autoLockSeconds}
          onChange={(autoLockSeconds) => updateSettings({ autoLockSeconds })}
        />
        <PreferenceRow
          title="Appearance"
          icon={SunMoon}
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
      </RowGroup>
      {settings.notificationsRequestedAt !== null && (
        <PermissionNotice
          permission="notifications"
          advice="You won’t be reminded when a document expires or your kit is out of date."
        />
      )}
    </>
  );
}
