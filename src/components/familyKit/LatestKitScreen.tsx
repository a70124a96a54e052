import { Redirect } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import type { KitRecord } from '../../domain/kitRecords';
import { useVaultOverview } from '../../hooks/useVaultQueries';
import { StackHeader } from '../primitives/Headers';
import { Screen } from '../primitives/Screen';
import { QueryFallback } from '../primitives/States';

interface LatestKitScreenProps {
  title: string;
  content: ComponentType<{ kit: KitRecord }>;
}

/** The frame of a hand-over step, which loads the latest kit for its content. */
export function LatestKitScreen({ title, content: Content }: LatestKitScreenProps): ReactNode {
  const query = useVaultOverview();
  const kit = query.data?.latestKit;
  if (kit === null) return <Redirect href="/family-kit" />;
  return (
    <Screen header={<StackHeader title={title} />}>
      {kit ? <Content kit={kit} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
