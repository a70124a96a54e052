import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';

import type { Action } from '../../hooks/useAction';
import { Button } from '../primitives/Button';

interface PrintButtonsProps {
  printing: Action<[]>;
  saving: Action<[]>;
}

/** The two ways to get a key card or a recovery sheet off the phone. */
export function PrintButtons({ printing, saving }: PrintButtonsProps): ReactNode {
  return (
    <>
      <Button label="Print" icon={Printer} isBusy={printing.isRunning} onPress={printing.run} />
      <Button
        label="Save as PDF"
        icon={FileDown}
        variant="neutral"
        isBusy={saving.isRunning}
        onPress={saving.run}
      />
    </>
  );
}
