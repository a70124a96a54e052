import { useIsFocused } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/layout';
import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useIsPermissionGranted } from '../../hooks/useDevice';
import type { ErrorDescription } from '../../services/describeError';
import { Notice } from '../primitives/Notice';
import { PermissionNotice } from '../primitives/PermissionNotice';
import { Touchable } from '../primitives/Touchable';

export interface CodeScannerProps {
  /** Returns why the code is refused, or null to accept it and stop scanning. */
  onScan(text: string): ErrorDescription | null;
}

function Viewfinder({ onScan }: CodeScannerProps): ReactNode {
  const { display, views } = usePlatform();
  const { colors } = useTheme();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraError, setHasCameraError] = useState(false);
  const [refusal, setRefusal] = useState<ErrorDescription | null>(null);
  const lastScanRef = useRef({ text: '', isAccepted: false });
  const TorchIcon = isTorchOn ? FlashlightOff : Flashlight;

  // The camera reports a code many times a second.
  function handleScan(text: string): void {
    if (lastScanRef.current.isAccepted || lastScanRef.current.text === text) return;
    const result = onScan(text);
    lastScanRef.current = { text, isAccepted: result === null };
    setRefusal(result);
    display.playHaptic(result ? 'error' : 'success');
  }

  if (hasCameraError)
    return (
      <Notice
        title="The camera didn’t start"
        advice="You can type the key instead. It works just the same."
      />
    );
  return (
    <>
      {refusal && <Notice {...refusal} />}
      <View style={[styles.viewfinder, { backgroundColor: colors.cameraBackground }]}>
        <View style={StyleSheet.absoluteFill}>
          <views.QrScanner
            isTorchOn={isTorchOn}
            onScan={handleScan}
            onError={() => setHasCameraError(true)}
          />
        </View>
        <View style={[styles.target, { borderColor: colors.onFill }]} />
        <Touchable
          role="switch"
          aria-checked={isTorchOn}
          accessibilityLabel="Torch"
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={[
            styles.torch,
            { backgroundColor: isTorchOn ? colors.primaryFill : colors.overlayFill },
          ]}
        >
          <TorchIcon size={22} color={colors.onFill} />
        </Touchable>
      </View>
    </>
  );
}

/** Asks for the camera, and runs it while the screen has focus. */
export function CodeScanner({ onScan }: CodeScannerProps): ReactNode {
  const { permissions } = usePlatform();
  const isFocused = useIsFocused();
  const isGranted = useIsPermissionGranted('camera');
  const [wasRefused, setWasRefused] = useState(false);
  const { run: requestCamera } = useAction(async () =>
    setWasRefused(!(await permissions.requestPermission('camera'))),
  );
  useEffect(() => requestCamera(), [requestCamera]);

  if (isGranted) return isFocused && <Viewfinder onScan={onScan} />;
  return (
    wasRefused && (
      <PermissionNotice
        permission="camera"
        advice="Allow it in your phone’s Settings, or type the key instead."
      />
    )
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  target: { width: '66%', maxWidth: 240, aspectRatio: 1, borderWidth: 3, borderRadius: 24 },
  torch: {
    position: 'absolute',
    right: SPACING.gap,
    bottom: SPACING.gap,
    width: SIZES.control,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
});
