import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { describeError, isCancellation, type ErrorDescription } from '../services/describeError';
import { showSnackbar } from '../store/overlayStore';

interface ActionOptions<Result> {
  /** Not called once the component has unmounted, as it does when the app locks. */
  onSuccess?(result: Result): void;
  /** Shown in the snackbar after success. */
  successMessage?: string;
  /** Set when the caller renders `failure`. Otherwise the snackbar shows it. */
  isFailureInline?: boolean;
}

export interface Action<Arguments extends unknown[]> {
  /** Does nothing while an earlier call is running, so a double tap acts once. */
  run(...args: Arguments): void;
  isRunning: boolean;
  failure: ErrorDescription | null;
}

export function showError(error: unknown): void {
  if (!isCancellation(error)) showSnackbar({ kind: 'error', ...describeError(error) });
}

/** Runs a service for the user, reports its failure and refreshes the queries afterwards. */
export function useAction<Arguments extends unknown[], Result>(
  runService: (...args: Arguments) => Promise<Result>,
  { onSuccess, successMessage, isFailureInline = false }: ActionOptions<Result> = {},
): Action<Arguments> {
  const isRunningRef = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (args: Arguments) => runService(...args),
    onSuccess() {
      if (successMessage !== undefined) showSnackbar({ kind: 'success', title: successMessage });
    },
    onError: isFailureInline ? undefined : showError,
    onSettled() {
      isRunningRef.current = false;
    },
  });

  const onSuccessRef = useRef(onSuccess);
  useEffect(() => {
    onSuccessRef.current = onSuccess;
  });

  const run = useCallback(
    (...args: Arguments) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      mutate(args, { onSuccess: (result) => onSuccessRef.current?.(result) });
    },
    [mutate],
  );

  return {
    run,
    isRunning: isPending,
    failure: error && !isCancellation(error) ? describeError(error) : null,
  };
}

/** Calls `listener` after every action that succeeds, wherever in the app it ran. */
export function useActionListener(listener: () => void): void {
  const mutationCache = useQueryClient().getMutationCache();
  const notifyListener = useEffectEvent(listener);
  useEffect(
    () =>
      mutationCache.subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') notifyListener();
      }),
    [mutationCache],
  );
}
