import { usePlatform } from '../contexts/PlatformContext';
import type { OpenedKit } from '../kit/openKit';
import { keepKit } from '../services/recipient/keptKits';
import { useOpenedKitStore } from '../store/openedKitStore';
import { useAction, type Action } from './useAction';
import { useAppData } from './useAppData';
import { useKeepAwake } from './useDevice';

interface KeepKit {
  isKept: boolean;
  /** True when closing the kit would leave no copy of it on this phone. */
  isKeepable: boolean;
  keeping: Action<[]>;
}

export function useKeepKit(kit: OpenedKit, onSuccess?: () => void): KeepKit {
  const platform = usePlatform();
  const isRecipient = useOpenedKitStore((state) => state.origin.kind === 'recipient');
  const isKept = useAppData().keptKits.some(({ kitId }) => kitId === kit.identity.kitId);
  const keeping = useAction(() => keepKit(platform, kit), {
    successMessage: 'The kit is kept on this phone',
    onSuccess,
  });
  useKeepAwake(keeping.isRunning);
  return { isKept, isKeepable: isRecipient && !isKept, keeping };
}
