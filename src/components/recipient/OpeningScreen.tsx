import type { ReactNode } from 'react';

import { Screen, ScrollContent } from '../primitives/Screen';
import { OpeningStatus } from './OpeningStatus';
import { RecipientHeader } from './RecipientHeader';

/** Stands in for a guide screen while a kept or tested kit is being reopened. */
export function OpeningScreen(): ReactNode {
  return (
    <Screen header={<RecipientHeader />}>
      <ScrollContent>
        <OpeningStatus />
      </ScrollContent>
    </Screen>
  );
}
