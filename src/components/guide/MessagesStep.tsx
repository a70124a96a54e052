import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import type { ManifestMessage } from '../../kit/manifest';
import { createMessageExport } from '../../services/export/exportFiles';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { ScrollContent } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { GuideHeading, type GuideStepProps } from './GuideHeading';
import { KitExportDialog } from './KitExportDialog';

const NUMBER_WORDS = ['No', 'One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

function MessageCard({
  message,
  isFirst,
}: {
  message: ManifestMessage;
  isFirst: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const { recipientLabel, title, body } = message;
  const [isExpanded, setIsExpanded] = useState(isFirst);
  const [isExporting, setIsExporting] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={`${title}, for ${recipientLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.titles}>
          <Text variant="overline" color="muted">{`For ${recipientLabel}`}</Text>
          <Text variant="heading">{title}</Text>
        </View>
        <Chevron size={20} color={colors.muted} />
      </Touchable>
      {isExpanded && (
        <>
          <Text variant="message" selectable>
            {body}
          </Text>
          <Button
            label="Export as text"
            accessibilityLabel={`Export ${title} as text`}
            icon={Share}
            variant="text"
            onPress={() => setIsExporting(true)}
            style={styles.exportButton}
          />
        </>
      )}
      {isExporting && (
        <KitExportDialog
          file={createMessageExport(message)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Card>
  );
}

export function MessagesStep({ kit, position }: GuideStepProps): ReactNode {
  const { messages } = kit.manifest;
  const title =
    messages.length === 1
      ? 'A message was left'
      : `${NUMBER_WORDS[messages.length] ?? messages.length} messages were left`;
  return (
    <ScrollContent>
      <GuideHeading
        position={position}
        title={title}
        description="Take your time. You can come back to this step."
      />
      {messages.map((message, index) => (
        <MessageCard key={index} message={message} isFirst={index === 0} />
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, paddingHorizontal: 20, paddingVertical: SPACING.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  titles: { flex: 1, gap: 2 },
  exportButton: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -SPACING.small },
});
