import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import { useState, type ReactNode } from 'react';

import type { CategoryId } from '../../domain/categories';
import { useKeepKit } from '../../hooks/useKeepKit';
import { createKitExport } from '../../services/export/exportFiles';
import { RowGroup } from '../primitives/Card';
import { IconBox } from '../primitives/IconBox';
import { ListRow } from '../primitives/ListRow';
import { ScrollContent } from '../primitives/Screen';
import { SectionHeading } from '../primitives/SectionHeading';
import { StatusIcon } from '../primitives/StatusIcon';
import { Text } from '../primitives/Text';
import { ADVICE, SITUATION_OPTIONS } from './advice';
import { AdviceList } from './AdviceList';
import { GuideHeading, type GuideStepProps } from './GuideHeading';
import { KitExportDialog } from './KitExportDialog';

interface AdviceStepProps extends GuideStepProps {
  onOpenCategory(category: CategoryId): void;
}

export function AdviceStep({ kit, position, onOpenCategory }: AdviceStepProps): ReactNode {
  const { situation } = useLocalSearchParams();
  const { isKept, isKeepable, keeping } = useKeepKit(kit);
  const [isExporting, setIsExporting] = useState(false);
  const usedCategories = new Set(kit.manifest.documents.map(({ category }) => category));
  return (
    <ScrollContent>
      <GuideHeading
        position={position}
        title="What to do next"
        description="Choose what fits. You don’t have to do it all today."
      />
      {SITUATION_OPTIONS.map(({ value, label }) => (
        <AdviceList
          key={value}
          title={label}
          items={ADVICE[value]}
          isExpanded={situation === value}
          usedCategories={usedCategories}
          onToggle={() => router.setParams({ situation: situation === value ? undefined : value })}
          onOpenCategory={onOpenCategory}
        />
      ))}
      <Text variant="caption" color="muted">
        The rules differ from country to country. Holding this kit doesn’t give you the right to act
        for someone or to use their passwords, so ask a solicitor if you are unsure.
      </Text>
      <SectionHeading title="This kit" variant="overline" />
      <RowGroup>
        {isKept && (
          <ListRow
            title="Kept on this device"
            subtitle="You’ll find it below “Open a Family Kit”"
            leading={<IconBox icon={Archive} color="success" />}
          />
        )}
        {isKeepable && (
          <ListRow
            title="Keep on this device"
            subtitle="Open it again with this phone’s lock, without the card"
            leading={<IconBox icon={Archive} />}
            trailing={keeping.isRunning ? <StatusIcon status="running" /> : undefined}
            onPress={() => keeping.run()}
          />
        )}
        <ListRow
          title="Export everything"
          subtitle="One ZIP of every document and message, for a solicitor"
          leading={<IconBox icon={FolderDown} />}
          onPress={() => setIsExporting(true)}
        />
      </RowGroup>
      {isExporting && (
        <KitExportDialog file={createKitExport(kit)} onClose={() => setIsExporting(false)} />
      )}
    </ScrollContent>
  );
}
