import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RestoreButton } from '../../components/backup/RestoreButton';
import { Button } from '../../components/primitives/Button';
import { Logo } from '../../components/primitives/Logo';
import { Screen, ScrollContent } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { OpenKitButtons } from '../../components/recipient/OpenKitButtons';
import { FeatureList } from '../../components/primitives/FeatureList';
import { SIZES, SPACING } from '../../constants/layout';
import { useFontScale, useIsLargeText } from '../../hooks/useLayout';
import { useResumeOpenedKit } from '../../hooks/useResume';

const MIN_FULL_FOOTER_HEIGHT = 700;

const FEATURES = [
  {
    icon: Lock,
    title: 'Locked to you',
    description: 'Encrypted on this phone and opened with your face, fingerprint or passcode.',
  },
  {
    icon: KeyRound,
    title: 'A kit for your family',
    description: 'One file and one printed card open everything, even offline.',
  },
  {
    icon: EyeOff,
    title: 'Private from us too',
    description: 'We cannot see or unlock your documents.',
  },
];

export default function WelcomeScreen(): ReactNode {
  const isLargeText = useIsLargeText();
  const isShortScreen = useWindowDimensions().height / useFontScale() < MIN_FULL_FOOTER_HEIGHT;
  useResumeOpenedKit();

  const footnotes = (
    <View>
      <RestoreButton variant="text" />
      <Text variant="monoCaption" color="muted" isCentered>
        No account needed
      </Text>
    </View>
  );
  const footer = (
    <>
      <Button
        label="Set up my vault"
        trailingIcon={ArrowRight}
        onPress={() => router.navigate('/onboarding')}
      />
      <OpenKitButtons variant="neutral" />
      {!isShortScreen && footnotes}
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollContent bottomClearance={0}>
        <View style={styles.brand}>
          <Logo size={SIZES.touchTarget} />
          <View style={styles.brandText}>
            <Text variant="heading">Hearthfile</Text>
            <Text variant="monoCaption" color="muted">
              Family document vault
            </Text>
          </View>
        </View>
        <Text role="heading" variant={isLargeText ? 'title' : 'display'}>
          Your important papers, ready when your family needs them.
        </Text>
        <Text color="muted">Setting up takes under a minute.</Text>
        <FeatureList features={FEATURES} />
        {isShortScreen && footnotes}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    marginTop: SPACING.tiny,
    marginBottom: SPACING.section,
  },
  brandText: { flex: 1 },
});
