import { isFeatureAllowed, type PaidFeature } from '../domain/plans';
import { showUpgradeSheet } from '../store/overlayStore';
import { useAppData } from './useAppData';

/** Returns a handler that calls `onAllowed`, or shows the upgrade sheet. Services enforce the limit. */
export function usePlanGate(feature: PaidFeature, onAllowed: () => void): () => void {
  const { plan } = useAppData();
  return () => (isFeatureAllowed(plan, feature) ? onAllowed() : showUpgradeSheet(feature));
}
