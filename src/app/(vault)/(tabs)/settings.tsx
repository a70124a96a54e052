import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileCode from 'lucide-react-native/icons/file-code';
import Trash from 'lucide-react-native/icons/trash';
import VaultIcon from 'lucide-react-native/icons/vault';
import { useState, type ReactNode } from 'react';

import { BackupRow } from '../../../components/backup/BackupRow';
import { describePlan } from '../../../components/plans/describePlan';
import { RowGroup } from '../../../components/primitives/Card';
import { TabHeader } from '../../../components/primitives/Headers';
import { IconBox } from '../../../components/primitives/IconBox';
import { ListRow } from '../../../components/primitives/ListRow';
import { Screen, ScrollContent } from '../../../components/primitives/Screen';
import { SectionHeading } from '../../../components/primitives/SectionHeading';
import { Text } from '../../../components/primitives/Text';
import { EraseDialog } from '../../../components/settings/EraseDialog';
import { Preferences } from '../../../components/settings/Preferences';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useAppData } from '../../../hooks/useAppData';
import { useTabBarClearance } from '../../../hooks/useLayout';
import { formatCount } from '../../../utils/format';

export default function SettingsScreen(): ReactNode {
  const { appVersion } = usePlatform();
  const { plan, vaults } = useAppData();
  const { name: planName, usage } = describePlan(plan);
  const tabBarClearance = useTabBarClearance();
  const [isErasing, setIsErasing] = useState(false);
  return (
    <Screen header={<TabHeader title="Settings" subtitle={`${planName} · ${usage}`} />}>
      <ScrollContent bottomClearance={tabBarClearance}>
        <SectionHeading title="Vault" variant="overline" />
        <RowGroup>
          <ListRow
            title="Plan"
            subtitle={planName}
            leading={<IconBox icon={BadgeCheck} />}
            onPress={() => router.navigate('/plan')}
          />
          <ListRow
            title="Vaults"
            subtitle={formatCount(vaults.length, 'vault')}
            leading={<IconBox icon={VaultIcon} />}
            onPress={() => router.navigate('/vaults')}
          />
          <BackupRow />
        </RowGroup>
        <SectionHeading title="Preferences" variant="overline" />
        <Preferences />
        <SectionHeading title="Your data" variant="overline" />
        <RowGroup>
          <ListRow
            title="Privacy"
            subtitle="What is stored, and where"
            leading={<IconBox icon={EyeOff} />}
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            title="File format"
            subtitle="How to open a kit without this app"
            leading={<IconBox icon={FileCode} />}
            onPress={() => router.navigate('/file-format')}
          />
          <ListRow
            title="Erase everything"
            titleColor="danger"
            subtitle="Remove all vaults and kits from this phone"
            leading={<IconBox icon={Trash} color="danger" />}
            onPress={() => setIsErasing(true)}
          />
        </RowGroup>
        <Text variant="monoCaption" color="muted" isCentered>{`Hearthfile ${appVersion}`}</Text>
      </ScrollContent>
      {isErasing && <EraseDialog onClose={() => setIsErasing(false)} />}
    </Screen>
  );
}
