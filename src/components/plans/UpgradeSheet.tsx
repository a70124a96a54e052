import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { PaidFeature } from '../../domain/plans';
import { useAppData } from '../../hooks/useAppData';
import { usePrices, usePurchases } from '../../hooks/usePurchases';
import type { Plan } from '../../platform/billing';
import { hideUpgradeSheet } from '../../store/overlayStore';
import { Button } from '../primitives/Button';
import { RadioRow } from '../primitives/MenuSheets';
import { Notice } from '../primitives/Notice';
import { Sheet } from '../primitives/Sheet';
import { Text } from '../primitives/Text';
import { BenefitList } from './BenefitList';

const REASON_TEXTS: Record<PaidFeature, string> = {
  documents: 'The free plan holds five documents.',
  messages: 'Messages are part of the paid plans.',
  kit: 'Building a Family Kit is part of the paid plans.',
  vaults: 'The free plan has one vault.',
};

const PLAN_OPTIONS = [
  { plan: 'lifetime', name: 'Lifetime', terms: 'Pay once' },
  { plan: 'annual', name: 'Annual', terms: 'Renews each year' },
] as const;

export function UpgradeSheet({ reason }: { reason: PaidFeature }): ReactNode {
  const { storeName } = usePlatform().billing;
  const { colors } = useTheme();
  const { tier, hasLapsed } = useAppData().plan;
  const [selectedPlan, setSelectedPlan] = useState<Plan>('lifetime');
  const prices = usePrices();
  const purchases = usePurchases();

  // An approval or a late verification can also start the plan while the sheet is open.
  useEffect(() => {
    if (tier !== 'free') hideUpgradeSheet();
  }, [tier]);

  return (
    <Sheet title="Room for everything" titleVariant="title" onClose={hideUpgradeSheet}>
      <Text color="muted">
        {hasLapsed && 'Your paid plan has ended. '}
        {REASON_TEXTS[reason]}
      </Text>
      <BenefitList />
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {PLAN_OPTIONS.map(({ plan, name, terms }) => (
          <RadioRow
            key={plan}
            title={name}
            subtitle={terms}
            accessibilityLabel={`${name}, ${terms}, ${prices.data?.[plan] ?? 'no price yet'}`}
            detail={
              prices.isLoading ? (
                <ActivityIndicator aria-hidden color={colors.muted} />
              ) : (
                <Text variant="rowTitle">{prices.data?.[plan]}</Text>
              )
            }
            isSelected={plan === selectedPlan}
            onPress={() => setSelectedPlan(plan)}
            style={[
              styles.plan,
              { borderColor: plan === selectedPlan ? colors.primary : colors.border },
            ]}
          />
        ))}
      </View>
      {purchases.notice && <Notice {...purchases.notice} />}
      {!purchases.notice && prices.isLoadingError && (
        <Notice
          title={`We couldn’t reach ${storeName}`}
          advice="Check that this phone is signed in to it."
        >
          <Button label="Try again" variant="neutral" onPress={() => void prices.refetch()} />
        </Notice>
      )}
      <Button
        label="Continue"
        isBusy={purchases.isBuying}
        isDisabled={!prices.data}
        onPress={() => purchases.buyPlan(selectedPlan)}
      />
      <Text variant="caption" color="muted" isCentered>
        {`Annual renews automatically at the price shown, unless you cancel in ${storeName} at least a day before.`}
      </Text>
      <Button
        label="Restore purchases"
        variant="text"
        isBusy={purchases.isRestoring}
        onPress={purchases.restorePlan}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.small },
  plan: { borderWidth: 2, borderRadius: RADII.card },
});
