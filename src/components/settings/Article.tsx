import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import type { FormatBlock, FormatSection } from '../../kit/formatDocument';
import { RowGroup } from '../primitives/Card';
import { StackHeader } from '../primitives/Headers';
import { Screen, ScrollContent } from '../primitives/Screen';
import { SectionHeading } from '../primitives/SectionHeading';
import { Text } from '../primitives/Text';

/** Text between backticks is set as code. */
function Paragraph({ text }: { text: string }): ReactNode {
  return (
    <Text selectable style={styles.paragraph}>
      {text.split('`').map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} style={styles.inlineCode}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

function Block({ block }: { block: FormatBlock }): ReactNode {
  if (block.kind === 'paragraph') return <Paragraph text={block.text} />;
  if (block.kind === 'list') {
    return block.items.map((item) => (
      <View key={item} style={styles.listItem}>
        <Text aria-hidden color="muted">
          •
        </Text>
        <Paragraph text={item} />
      </View>
    ));
  }
  return (
    <RowGroup>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.code}>
        <Text variant="monoCaption" selectable>
          {block.text}
        </Text>
      </ScrollView>
    </RowGroup>
  );
}

interface ArticleProps {
  title: string;
  sections: readonly FormatSection[];
}

export function Article({ title, sections }: ArticleProps): ReactNode {
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent>
        {sections.map(({ heading, blocks }) => (
          <View key={heading} style={styles.section}>
            <SectionHeading title={heading} />
            {blocks.map((block, index) => (
              <Block key={index} block={block} />
            ))}
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small, marginBottom: SPACING.small },
  paragraph: { flexShrink: 1 },
  inlineCode: { fontFamily: FONT_FAMILIES.mono },
  listItem: { flexDirection: 'row', gap: SPACING.small },
  code: { padding: SPACING.card },
});
