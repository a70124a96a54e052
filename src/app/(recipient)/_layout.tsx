import { router, Stack, useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { CoveredNavigator } from '../../components/lock/CoveredNavigator';
import { LockScreen } from '../../components/lock/LockScreen';
import { Button } from '../../components/primitives/Button';
import { usePlatform } from '../../contexts/PlatformContext';
import { useAction } from '../../hooks/useAction';
import { useKeepAwake } from '../../hooks/useDevice';
import { verifyKitFile } from '../../services/recipient/openKitFile';
import { useOpenedKitStore } from '../../store/openedKitStore';
import { useSessionStore } from '../../store/sessionStore';

/** A recipient's kit never locks. A kept kit and the owner's test lock like the vault. */
export default function RecipientLayout(): ReactNode {
  const platform = usePlatform();
  const navigation = useNavigation();
  const isProtected = useOpenedKitStore((state) => state.origin.kind !== 'recipient');
  const isGuideOpen = useOpenedKitStore((state) => state.isGuideOpen);
  const status = useOpenedKitStore((state) => state.opening.status);
  const isLocked = useSessionStore((state) => state.session === null) && isProtected;
  useKeepAwake(status === 'copying' || status === 'verifying');

  const { run: reopenKit } = useAction(() => verifyKitFile(platform));
  useEffect(() => {
    if (!isLocked) reopenKit();
  }, [isLocked, reopenKit]);

  const leaveFlow = (): void =>
    navigation.canGoBack() ? navigation.goBack() : router.replace('/');
  const cover = isLocked && (
    <LockScreen
      title="This kit is locked"
      description="Unlock it to carry on."
      secondaryActions={<Button label="Close the kit" variant="text" onPress={leaveFlow} />}
      onBackPress={leaveFlow}
    />
  );

  return (
    <CoveredNavigator cover={cover}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <>{!isLocked && children}</>}
      >
        <Stack.Protected guard={!isGuideOpen}>
          <Stack.Screen name="scan" />
          <Stack.Screen name="type-key" />
          <Stack.Screen name="pick-file" />
        </Stack.Protected>
        <Stack.Protected guard={isGuideOpen}>
          <Stack.Screen name="guide" />
          <Stack.Screen name="kit-document" />
        </Stack.Protected>
      </Stack>
    </CoveredNavigator>
  );
}
