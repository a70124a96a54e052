import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useUnlockMethod } from '../../hooks/useDevice';
import { NO_PASSCODE_DESCRIPTION } from '../../services/describeError';
import { ensureUnlocked } from '../../services/lock/unlock';
import { useSessionStore } from '../../store/sessionStore';
import { Button } from '../primitives/Button';
import { Logo } from '../primitives/Logo';
import { Notice } from '../primitives/Notice';
import { Screen, ScrollContent } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { UNLOCK_METHODS } from './unlockMethods';

export interface LockScreenProps {
  title: string;
  description: string;
  /** Shown below the unlock button. */
  secondaryActions: ReactNode;
  /** Android's back button, which must not reach the screens underneath. */
  onBackPress(): void;
}

function Backdrop(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.circle, styles.upperCircle, { backgroundColor: colors.primaryFill }]} />
      <View style={[styles.circle, styles.lowerCircle, { backgroundColor: colors.success }]} />
    </>
  );
}

export function LockScreen({
  title,
  description,
  secondaryActions,
  onBackPress,
}: LockScreenProps): ReactNode {
  const platform = usePlatform();
  const isFocused = useIsFocused();
  const unlockMethod = useUnlockMethod() ?? 'passcode';
  const { name: methodName, icon } = UNLOCK_METHODS[unlockMethod];
  const unlock = useAction(() => ensureUnlocked(platform, 'Unlock Hearthfile'), {
    isFailureInline: true,
  });
  const failure = unlockMethod === 'none' ? NO_PASSCODE_DESCRIPTION : unlock.failure;

  // Prompts only on mount: the prompt itself makes the app inactive, so prompting on return loops.
  const promptOnMount = useEffectEvent(() => {
    if (isFocused && useSessionStore.getState().lockReason !== 'button') unlock.run();
  });
  useEffect(() => promptOnMount(), []);

  const handleBackPress = useEffectEvent(() => {
    if (isFocused) onBackPress();
    return isFocused;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Screen backdrop={<Backdrop />}>
      <ScrollContent>
        <View style={styles.message}>
          <Logo size={88} />
          <Text variant="label" color="muted" style={styles.brand}>
            Hearthfile
          </Text>
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          <Text color="muted" isCentered>
            {description}
          </Text>
        </View>
        {failure && <Notice {...failure} />}
        <Button
          label={failure ? 'Try again' : `Unlock with ${methodName}`}
          icon={icon}
          isBusy={unlock.isRunning}
          onPress={unlock.run}
          style={styles.unlockButton}
        />
        {secondaryActions}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderRadius: RADII.capsule, opacity: 0.07 },
  upperCircle: { top: -70, right: -80, width: 260, height: 260 },
  lowerCircle: { bottom: 60, left: -70, width: 220, height: 220 },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.section,
  },
  brand: { letterSpacing: 1.4, textTransform: 'uppercase' },
  unlockButton: { borderRadius: 28 },
});
