import type { ReactNode } from 'react';

import { describeKitFailure } from '../../services/recipient/describeKitFailure';
import { useOpenedKitStore } from '../../store/openedKitStore';
import { Card, RowGroup } from '../primitives/Card';
import { ListRow } from '../primitives/ListRow';
import { Notice } from '../primitives/Notice';
import { ProgressBar } from '../primitives/Progress';
import { StatusIcon } from '../primitives/StatusIcon';

/** Shows the progress of opening a kit file, or why it failed. */
export function OpeningStatus(): ReactNode {
  const { opening, card, origin } = useOpenedKitStore();
  if (opening.status === 'copying') {
    return (
      <RowGroup>
        <ListRow
          title="Reading the file"
          subtitle="A large kit can take a minute"
          leading={<StatusIcon status="running" />}
        />
      </RowGroup>
    );
  }
  if (opening.status === 'verifying')
    return (
      <Card>
        <ProgressBar label="Opening the kit" fraction={opening.fraction} />
      </Card>
    );
  if (opening.status !== 'failed') return null;
  if (origin.kind === 'kept')
    return (
      <Notice
        title="This copy can’t be opened"
        advice="Remove it from this phone, then open the kit again with its card and file."
      />
    );
  return <Notice {...describeKitFailure(opening.failure, card?.kitId ?? null)} />;
}
