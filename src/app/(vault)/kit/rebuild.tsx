import type { ReactNode } from 'react';

import { KitPreview } from '../../../components/familyKit/KitPreview';
import { StackHeader } from '../../../components/primitives/Headers';
import { Notice } from '../../../components/primitives/Notice';
import { Screen, ScrollContent } from '../../../components/primitives/Screen';
import { Text } from '../../../components/primitives/Text';

export default function RebuildKitScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Rebuild kit" />}>
      <ScrollContent>
        <Text role="heading" variant="title">
          A new kit has a new card
        </Text>
        <Notice
          title="The old card will not open the new file"
          advice="It will still open the old file. You’ll need to save the new file, print the new card and give it out."
        />
        <KitPreview buildLabel="Build a new kit" />
      </ScrollContent>
    </Screen>
  );
}
