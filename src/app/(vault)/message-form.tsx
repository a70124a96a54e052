import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MessageEditor } from '../../components/messages/MessageEditor';
import { StackHeader } from '../../components/primitives/Headers';
import { Screen } from '../../components/primitives/Screen';
import { QueryFallback } from '../../components/primitives/States';
import { useVaultSnapshot } from '../../hooks/useVaultQueries';
import { openMessageDraft } from '../../services/messages';

export default function MessageFormScreen(): ReactNode {
  const { messageId = null } = useLocalSearchParams<{ messageId?: string }>();
  const query = useVaultSnapshot(['messageDraft', messageId], (platform, vault) =>
    openMessageDraft(platform, vault, messageId),
  );
  const title = messageId === null ? 'New message' : 'Edit message';
  if (query.data) return <MessageEditor key={query.data.id} title={title} draft={query.data} />;
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
