import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';

import { useIsLargeText } from '../../hooks/useLayout';
import { Button } from '../primitives/Button';
import { Screen, ScrollContent } from '../primitives/Screen';
import { CodeScanner, type CodeScannerProps } from './CodeScanner';

interface ScanScreenProps extends CodeScannerProps {
  header: ReactNode;
  onTypeKey(): void;
  /** The instructions above the camera. */
  children: ReactNode;
}

export function ScanScreen({ header, onScan, onTypeKey, children }: ScanScreenProps): ReactNode {
  // A large heading would push the camera out of sight.
  const isLargeText = useIsLargeText();
  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Type the key instead"
          icon={Keyboard}
          variant="neutral"
          onPress={onTypeKey}
        />
      }
    >
      <ScrollContent bottomClearance={0}>
        {!isLargeText && children}
        <CodeScanner onScan={onScan} />
        {isLargeText && children}
      </ScrollContent>
    </Screen>
  );
}
