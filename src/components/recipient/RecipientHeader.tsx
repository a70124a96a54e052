import type { ReactNode } from 'react';

import { useOpenedKitStore } from '../../store/openedKitStore';
import { StackHeader } from '../primitives/Headers';

export function RecipientHeader(): ReactNode {
  const isTest = useOpenedKitStore((state) => state.origin.kind === 'test');
  return <StackHeader title={isTest ? 'Test your kit' : 'Open a Family Kit'} />;
}
