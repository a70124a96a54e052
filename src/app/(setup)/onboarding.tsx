import Smartphone from 'lucide-react-native/icons/smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { UNLOCK_METHODS } from '../../components/lock/unlockMethods';
import { Button } from '../../components/primitives/Button';
import { FormTextField } from '../../components/primitives/FormTextField';
import { StackHeader } from '../../components/primitives/Headers';
import { Notice } from '../../components/primitives/Notice';
import { Screen, ScrollContent } from '../../components/primitives/Screen';
import { SectionHeading } from '../../components/primitives/SectionHeading';
import { Text } from '../../components/primitives/Text';
import { FeatureList } from '../../components/primitives/FeatureList';
import { usePlatform } from '../../contexts/PlatformContext';
import { vaultFormSchema, type VaultForm } from '../../domain/vaults';
import { useAction } from '../../hooks/useAction';
import { useUnlockMethod } from '../../hooks/useDevice';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { NO_PASSCODE_DESCRIPTION } from '../../services/describeError';
import { createVault } from '../../services/vaults/manageVaults';

export default function OnboardingScreen(): ReactNode {
  const platform = usePlatform();
  const unlockMethod = useUnlockMethod() ?? 'passcode';
  const { name: methodName, icon, description } = UNLOCK_METHODS[unlockMethod];
  const form = useValidatedForm(vaultFormSchema, { name: 'My papers' });
  const creation = useAction((values: VaultForm) => createVault(platform, values));
  const submitForm = form.handleSubmit((values) => creation.run(values));

  const features = [
    {
      icon: ShieldCheck,
      title: 'Encrypted on this phone',
      description: 'Each document is scrambled with a key that only this phone holds.',
    },
    { icon, title: `Opened with ${methodName}`, description },
    {
      icon: Smartphone,
      title: 'Nothing leaves unless you say',
      description: 'There is no account. You decide whether to make a Family Kit or a backup.',
    },
  ];

  return (
    <Screen
      header={<StackHeader title="Set up my vault" />}
      footer={
        <Button
          label="Create my vault"
          icon={icon}
          isBusy={creation.isRunning}
          isDisabled={unlockMethod === 'none'}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        {unlockMethod === 'none' && <Notice {...NO_PASSCODE_DESCRIPTION} />}

        <Text role="heading" variant="title">
          Name your vault
        </Text>
        <FormTextField
          control={form.control}
          name="name"
          label="Vault name"
          hint="Your family will see this on the printed card, for example “Margaret’s papers”."
          selectTextOnFocus
          enterKeyHint="done"
        />
        <SectionHeading title="Only you can open it" />
        <FeatureList features={features} />
      </ScrollContent>
    </Screen>
  );
}
