import VaultIcon from 'lucide-react-native/icons/vault';
import type { ReactNode } from 'react';

import { vaultFormSchema, type VaultForm } from '../../domain/vaults';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { Button } from '../primitives/Button';
import { Dialog } from '../primitives/Dialog';
import { FormTextField } from '../primitives/FormTextField';

interface VaultNameFormProps {
  confirmLabel: string;
  initialName: string;
  onSave(form: VaultForm): Promise<unknown>;
  onClose(): void;
}

function VaultNameForm({
  confirmLabel,
  initialName,
  onSave,
  onClose,
}: VaultNameFormProps): ReactNode {
  const form = useValidatedForm(vaultFormSchema, { name: initialName });
  const saving = useAction(onSave, { onSuccess: onClose });
  const submitForm = form.handleSubmit((values) => saving.run(values));
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Vault name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={confirmLabel} isCompact isBusy={saving.isRunning} onPress={submitForm} />
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </>
  );
}

export function VaultNameDialog({
  title,
  ...formProps
}: VaultNameFormProps & { title: string }): ReactNode {
  return (
    <Dialog icon={VaultIcon} title={title} onClose={formProps.onClose}>
      <VaultNameForm {...formProps} />
    </Dialog>
  );
}
