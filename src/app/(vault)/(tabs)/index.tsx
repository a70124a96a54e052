import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { BackupBanner } from '../../../components/backup/BackupRow';
import { CategoryGrid } from '../../../components/home/CategoryGrid';
import { ExpiringStrip } from '../../../components/home/ExpiringStrip';
import { HomeHeader } from '../../../components/home/HomeHeader';
import { KitBanner } from '../../../components/home/KitBanner';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../../../components/primitives/AddButton';
import { RowGroup } from '../../../components/primitives/Card';
import { IconBox } from '../../../components/primitives/IconBox';
import { ListRow } from '../../../components/primitives/ListRow';
import { Screen, ScrollContent } from '../../../components/primitives/Screen';
import { SearchButton } from '../../../components/primitives/SearchField';
import { SectionHeading } from '../../../components/primitives/SectionHeading';
import { QueryFallback } from '../../../components/primitives/States';
import { useTabBarClearance } from '../../../hooks/useLayout';
import { usePlanGate } from '../../../hooks/usePlanGate';
import { useVaultOverview } from '../../../hooks/useVaultQueries';

export default function VaultHomeScreen(): ReactNode {
  const overviewQuery = useVaultOverview();
  const overview = overviewQuery.data;
  const tabBarClearance = useTabBarClearance();
  const addDocument = usePlanGate('documents', () => router.navigate('/document-form'));

  return (
    <Screen header={<HomeHeader documentCount={overview?.documentCount} />}>
      {overview ? (
        <ScrollContent bottomClearance={tabBarClearance + ADD_BUTTON_CLEARANCE}>
          {overview.documentCount > 0 ? (
            <SearchButton label="Search documents" onPress={() => router.navigate('/search')} />
          ) : (
            <RowGroup>
              <ListRow
                title="Add your first document"
                subtitle="A passport or a will is a good place to start"
                leading={<IconBox icon={Plus} />}
                onPress={addDocument}
              />
            </RowGroup>
          )}
          <KitBanner overview={overview} />
          <BackupBanner />
          {overview.expiringDocuments.length > 0 && (
            <>
              <SectionHeading title="Expiring soon" />
              <ExpiringStrip documents={overview.expiringDocuments} />
            </>
          )}
          <SectionHeading title="Categories" />
          <CategoryGrid counts={overview.categoryCounts} />
        </ScrollContent>
      ) : (
        <QueryFallback query={overviewQuery} />
      )}
      <AddButton accessibilityLabel="Add document" bottom={tabBarClearance} onPress={addDocument} />
    </Screen>
  );
}
