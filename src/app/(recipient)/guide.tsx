import type { ReactNode } from 'react';

import { Guide } from '../../components/guide/Guide';
import { OpeningScreen } from '../../components/recipient/OpeningScreen';
import { useOpenedKitStore } from '../../store/openedKitStore';

export default function GuideScreen(): ReactNode {
  const opening = useOpenedKitStore((state) => state.opening);
  return opening.status === 'open' ? <Guide kit={opening.kit} /> : <OpeningScreen />;
}
