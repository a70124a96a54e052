import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppData } from '../hooks/useAppData';

export default function NotFoundScreen(): ReactNode {
  return <Redirect href={useAppData().vaults.length > 0 ? '/' : '/welcome'} />;
}
