import type { ReactNode } from 'react';

import { BuiltKit } from '../../../components/familyKit/BuiltKit';
import { KitIntroduction } from '../../../components/familyKit/KitIntroduction';
import { KitPreview } from '../../../components/familyKit/KitPreview';
import { TabHeader } from '../../../components/primitives/Headers';
import { Screen, ScrollContent } from '../../../components/primitives/Screen';
import { QueryFallback } from '../../../components/primitives/States';
import { OpenKitButtons } from '../../../components/recipient/OpenKitButtons';
import { useVault } from '../../../contexts/VaultContext';
import { useTabBarClearance } from '../../../hooks/useLayout';
import { useVaultOverview } from '../../../hooks/useVaultQueries';

export default function FamilyKitScreen(): ReactNode {
  const vault = useVault();
  const query = useVaultOverview();
  const tabBarClearance = useTabBarClearance();
  return (
    <Screen header={<TabHeader title="Family Kit" subtitle={vault.name} />}>
      {query.data ? (
        <ScrollContent bottomClearance={tabBarClearance}>
          {query.data.latestKit ? (
            <BuiltKit kit={query.data.latestKit} hasEarlierKit={query.data.hasEarlierKit} />
          ) : (
            <>
              <KitIntroduction />
              <KitPreview buildLabel="Build kit" />
            </>
          )}
          <OpenKitButtons variant="text" />
        </ScrollContent>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
