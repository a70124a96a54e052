import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '../primitives/States';

export function NoMatches(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      color="muted"
      title="No documents match"
      advice="Check the spelling, or try fewer words."
    />
  );
}
