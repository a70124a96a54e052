import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from './Card';
import { IconBox } from './IconBox';
import { ListRow } from './ListRow';

interface FeatureListProps {
  features: readonly { icon: LucideIcon; title: string; description: string }[];
}

export function FeatureList({ features }: FeatureListProps): ReactNode {
  return (
    <View>
      {features.map(({ icon, title, description }, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <ListRow
            title={title}
            subtitle={description}
            leading={<IconBox icon={icon} />}
            style={styles.row}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
