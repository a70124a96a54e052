import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import type { DefaultValues, FieldErrors, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { usePlatform } from '../contexts/PlatformContext';
import { useVault } from '../contexts/VaultContext';
import { hasChangedValues, type Draft } from '../domain/drafts';
import { discardDraft, saveDraftValues } from '../services/drafts';
import { showSnackbar } from '../store/overlayStore';
import { runInBackground } from '../utils/scheduling';
import { showError, useAction } from './useAction';
import { useValidatedForm } from './useValidatedForm';

export interface DiscardPrompt {
  discardChanges(): void;
  keepEditing(): void;
}

interface DraftForm<Form extends FieldValues, Fields> {
  form: UseFormReturn<Form, unknown, Fields>;
  /** Set while the user must decide whether to leave without saving. */
  discardPrompt: DiscardPrompt | null;
  /** Runs `navigate` without that question, once the draft has been saved or deleted. */
  leaveForm(navigate: () => void): void;
}

/** A form whose every change is stored, encrypted, so that it survives a lock or a restart. */
export function useDraftForm<Form extends FieldValues, Fields>(
  schema: z.ZodType<Fields, Form>,
  draft: Draft<Form>,
  { hasOtherChanges } = { hasOtherChanges: false },
): DraftForm<Form, Fields> {
  const platform = usePlatform();
  const vault = useVault();
  const navigation = useNavigation();
  const form = useValidatedForm(schema, draft.values as DefaultValues<Form>);
  const [isEdited, setIsEdited] = useState(() => hasChangedValues(draft.values, draft.savedValues));
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);
  const hasChanges = isEdited || hasOtherChanges;

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          setIsEdited(hasChangedValues(values, draft.savedValues));
          saveDraftValues(platform, vault, draft.id, values).catch(showError);
        },
      }),
    [draft, form, platform, vault],
  );

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  useEffect(() => {
    if (hasChanges) return;
    return navigation.addListener('beforeRemove', () =>
      runInBackground(() => discardDraft(platform, draft.id)),
    );
  }, [draft.id, hasChanges, navigation, platform]);

  const discarding = useAction(() => discardDraft(platform, draft.id), {
    onSuccess: () => blockedAction && navigation.dispatch(blockedAction),
  });

  return {
    form,
    discardPrompt: blockedAction && {
      discardChanges: discarding.run,
      keepEditing: () => setBlockedAction(null),
    },
    leaveForm(navigate) {
      isLeavingRef.current = true;
      navigate();
    },
  };
}

/** Repeats a field's error in the snackbar, since the field may have scrolled out of sight. */
export function showFirstFormError(errors: FieldErrors): void {
  const [firstError] = Object.values(errors);
  showSnackbar({ kind: 'error', title: 'Not saved yet', advice: String(firstError?.message) });
}
