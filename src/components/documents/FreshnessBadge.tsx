import type { ReactNode } from 'react';

import type { Freshness } from '../../domain/freshness';
import { Badge, type BadgeProps } from '../primitives/Badge';

export const FRESHNESS_BADGES: Record<Freshness, BadgeProps> = {
  current: { label: 'Current', color: 'success' },
  review: { label: 'Review', color: 'primary' },
  expiring: { label: 'Expiring', color: 'warning' },
  expired: { label: 'Expired', color: 'danger' },
};

export function FreshnessBadge({ freshness }: { freshness: Freshness }): ReactNode {
  return <Badge {...FRESHNESS_BADGES[freshness]} />;
}
