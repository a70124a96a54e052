import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';

import { BenefitList } from '../../components/plans/BenefitList';
import { describePlan } from '../../components/plans/describePlan';
import { Button } from '../../components/primitives/Button';
import { RowGroup } from '../../components/primitives/Card';
import { StackHeader } from '../../components/primitives/Headers';
import { IconBox } from '../../components/primitives/IconBox';
import { ListRow } from '../../components/primitives/ListRow';
import { Notice } from '../../components/primitives/Notice';
import { BottomActions, Screen, ScrollContent } from '../../components/primitives/Screen';
import { SectionHeading } from '../../components/primitives/SectionHeading';
import { Text } from '../../components/primitives/Text';
import { usePlatform } from '../../contexts/PlatformContext';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { usePurchases } from '../../hooks/usePurchases';
import { showUpgradeSheet } from '../../store/overlayStore';
import { formatTimestamp } from '../../utils/format';

export default function PlanScreen(): ReactNode {
  const { billing } = usePlatform();
  const { plan } = useAppData();
  const { tier, expiresAt, hasLapsed } = plan;
  const { name, usage } = describePlan(plan);
  const purchases = usePurchases();
  const managing = useAction(() => billing.openSubscriptionSettings());
  return (
    <Screen header={<StackHeader title="Plan" />}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            title={name}
            subtitle={
              tier === 'annual' && expiresAt !== null
                ? `Paid until ${formatTimestamp(expiresAt)}`
                : usage
            }
            leading={<IconBox icon={BadgeCheck} color={tier === 'free' ? 'muted' : 'success'} />}
          />
        </RowGroup>
        {hasLapsed && (
          <Notice
            tone="primary"
            title="Your paid plan has ended"
            advice="You can still read, edit and export everything, and your Family Kit still opens."
          />
        )}
        <SectionHeading title={tier === 'free' ? 'With a paid plan' : 'In your plan'} />
        <BenefitList />
        <Text variant="caption" color="muted">
          Your family never needs a plan to open a kit.
        </Text>
        <BottomActions>
          {purchases.notice && <Notice {...purchases.notice} />}
          {tier === 'free' && (
            <Button label="See plans" onPress={() => showUpgradeSheet('documents')} />
          )}
          {tier === 'annual' && (
            <Button label="Manage subscription" variant="neutral" onPress={managing.run} />
          )}
          <Button
            label="Restore purchases"
            variant="text"
            isBusy={purchases.isRestoring}
            onPress={purchases.restorePlan}
          />
        </BottomActions>
      </ScrollContent>
    </Screen>
  );
}
