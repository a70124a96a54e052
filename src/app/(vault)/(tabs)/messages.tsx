import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ADD_BUTTON_CLEARANCE, AddButton } from '../../../components/primitives/AddButton';
import { Button } from '../../../components/primitives/Button';
import { Card } from '../../../components/primitives/Card';
import { TabHeader } from '../../../components/primitives/Headers';
import { Screen, ScrollContent } from '../../../components/primitives/Screen';
import { EmptyState, QueryFallback } from '../../../components/primitives/States';
import { Text } from '../../../components/primitives/Text';
import { Touchable } from '../../../components/primitives/Touchable';
import { VirtualList } from '../../../components/primitives/VirtualList';
import { SPACING } from '../../../constants/layout';
import type { Message } from '../../../domain/messages';
import { useTabBarClearance } from '../../../hooks/useLayout';
import { usePlanGate } from '../../../hooks/usePlanGate';
import { useMessages } from '../../../hooks/useVaultQueries';

function MessageCard({ message }: { message: Message }): ReactNode {
  const { id, recipientLabel, title, body } = message;
  return (
    <Touchable
      accessibilityLabel={`${title}, for ${recipientLabel}`}
      onPress={() => router.navigate({ pathname: '/message-form', params: { messageId: id } })}
      style={styles.item}
    >
      <Card style={styles.card}>
        <Text variant="overline" color="muted">{`For ${recipientLabel}`}</Text>
        <Text variant="heading">{title}</Text>
        <Text color="muted" numberOfLines={2}>
          {body.replace(/\s+/g, ' ')}
        </Text>
      </Card>
    </Touchable>
  );
}

export default function MessagesScreen(): ReactNode {
  const query = useMessages();
  const messages = query.data ?? [];
  const tabBarClearance = useTabBarClearance();
  const writeMessage = usePlanGate('messages', () => router.navigate('/message-form'));
  return (
    <Screen header={<TabHeader title="Messages" subtitle="Your family reads these first" />}>
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <ScrollContent bottomClearance={tabBarClearance}>
          <EmptyState
            icon={Mail}
            title="No messages yet"
            advice="Leave a few words for the people you love, or tell them where to begin. Messages go into your Family Kit."
          />
          <Button label="Write a message" icon={Pencil} onPress={writeMessage} />
        </ScrollContent>
      )}
      {messages.length > 0 && (
        <>
          <VirtualList
            items={messages}
            renderItem={(message) => <MessageCard message={message} />}
            bottomClearance={tabBarClearance + ADD_BUTTON_CLEARANCE}
          />
          <AddButton
            accessibilityLabel="Write a message"
            bottom={tabBarClearance}
            onPress={writeMessage}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: SPACING.gap },
  card: { gap: SPACING.tiny, padding: 20 },
});
