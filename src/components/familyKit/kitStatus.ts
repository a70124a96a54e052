import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { ColorName } from '../../constants/colors';
import { getKitStatus, type KitRecord } from '../../domain/kitRecords';
import { getBuildDate } from '../../kit/identity';
import type { CalendarDate } from '../../utils/dates';
import { formatCount, formatDate } from '../../utils/format';

export interface KitStatusDescription {
  title: string;
  detail: string;
  badgeLabel: string;
  icon: LucideIcon;
  color: ColorName;
  needsRebuild: boolean;
}

const REBUILD_STYLE = { icon: RefreshCw, color: 'warning', needsRebuild: true } as const;

export function describeKitStatus(kit: KitRecord, today: CalendarDate): KitStatusDescription {
  const buildDate = formatDate(getBuildDate(kit.builtAt));
  const changes = `${formatCount(kit.changesSince, 'change')} since ${buildDate}`;
  switch (getKitStatus(kit, today)) {
    case 'stale':
      return {
        ...REBUILD_STYLE,
        title: 'Kit out of date – rebuild',
        detail: kit.staleAt === null ? `Built six months ago or more, on ${buildDate}` : changes,
        badgeLabel: 'Out of date',
      };
    case 'unsavable':
      return {
        ...REBUILD_STYLE,
        title: 'Rebuild your Family Kit',
        detail: 'Your vault changed before the file was saved',
        badgeLabel: 'Not saved',
      };
    case 'unfinished':
      return {
        title: 'Finish your Family Kit',
        detail: kit.fileSaveStatus === 'unsaved' ? 'Next: save the file' : 'Next: print the card',
        badgeLabel: 'To finish',
        icon: ListChecks,
        color: 'primary',
        needsRebuild: false,
      };
    case 'ready':
      return {
        title: kit.changesSince > 0 ? 'Family Kit is ready' : 'Family Kit is up to date',
        detail:
          kit.changesSince > 0
            ? changes
            : `Built ${buildDate}${kit.testedAt === null ? '' : ' · card tested'}`,
        badgeLabel: kit.changesSince > 0 ? 'Ready' : 'Up to date',
        icon: ShieldCheck,
        color: 'success',
        needsRebuild: false,
      };
  }
}
