import { FREE_DOCUMENT_LIMIT, type PlanStatus } from '../../domain/plans';
import { formatCount } from '../../utils/format';

const PLAN_NAMES = { free: 'Free plan', annual: 'Annual plan', lifetime: 'Lifetime plan' };

export function describePlan({ tier, documentCount }: PlanStatus): { name: string; usage: string } {
  const isWithinFreeLimit = tier === 'free' && documentCount <= FREE_DOCUMENT_LIMIT;
  return {
    name: PLAN_NAMES[tier],
    usage: isWithinFreeLimit
      ? `${documentCount} of ${FREE_DOCUMENT_LIMIT} documents`
      : formatCount(documentCount, 'document'),
  };
}
