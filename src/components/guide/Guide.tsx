import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';

import { isCategoryId, type CategoryId } from '../../domain/categories';
import { useKeepKit } from '../../hooks/useKeepKit';
import type { OpenedKit } from '../../kit/openKit';
import { Button } from '../primitives/Button';
import { navigateBack, StackHeader } from '../primitives/Headers';
import { IconButton } from '../primitives/IconButton';
import { Screen } from '../primitives/Screen';
import { CloseKitDialog } from './CloseKitDialog';
import { DocumentsStep } from './DocumentsStep';
import { MessagesStep } from './MessagesStep';
import { AdviceStep } from './AdviceStep';

const STEPS = [
  { id: 'messages', stepName: 'Messages', buttonLabel: 'Next: messages' },
  { id: 'documents', stepName: 'Documents', buttonLabel: 'Next: documents' },
  { id: 'advice', stepName: 'What to do', buttonLabel: 'Next: what to do' },
] as const;

/** The step is a route parameter, so that it survives a lock. */
function showStep(step: (typeof STEPS)[number]['id'], category?: CategoryId): void {
  router.setParams({ step, category });
}

export function Guide({ kit }: { kit: OpenedKit }): ReactNode {
  const navigation = useNavigation();
  const params = useLocalSearchParams();
  const { isKeepable } = useKeepKit(kit);
  const [isCloseDialogOpen, setIsCloseDialogOpen] = useState(false);
  const isClosingRef = useRef(false);

  const steps = STEPS.filter(({ id }) => id === 'advice' || kit.manifest[id].length > 0);
  const stepIndex = Math.max(
    0,
    steps.findIndex(({ id }) => id === params.step),
  );
  const [previousStep, step, nextStep] = [
    steps[stepIndex - 1],
    steps[stepIndex],
    steps[stepIndex + 1],
  ];
  const position = { stepIndex, stepCount: steps.length, stepName: step?.stepName ?? '' };
  const category = isCategoryId(params.category) ? params.category : null;

  function closeGuide(): void {
    isClosingRef.current = true;
    navigateBack();
  }

  function requestClose(): void {
    if (isKeepable) setIsCloseDialogOpen(true);
    else closeGuide();
  }

  function stepBack(): void {
    if (category) showStep('advice');
    else if (previousStep) showStep(previousStep.id);
    else requestClose();
  }

  usePreventRemove(true, ({ data }) =>
    isClosingRef.current ? navigation.dispatch(data.action) : stepBack(),
  );

  const header = (
    <StackHeader title={kit.identity.vaultName} onBack={stepBack}>
      <IconButton icon={X} accessibilityLabel="Close the kit" onPress={requestClose} />
    </StackHeader>
  );
  const footer = nextStep ? (
    <Button
      label={nextStep.buttonLabel}
      trailingIcon={ArrowRight}
      onPress={() => showStep(nextStep.id)}
    />
  ) : (
    <Button label="Finish" onPress={requestClose} />
  );

  return (
    <Screen header={header} footer={footer}>
      {step?.id === 'messages' && <MessagesStep kit={kit} position={position} />}
      {step?.id === 'documents' && (
        <DocumentsStep
          kit={kit}
          position={position}
          category={category}
          onShowAll={() => showStep('documents')}
        />
      )}
      {step?.id === 'advice' && (
        <AdviceStep
          kit={kit}
          position={position}
          onOpenCategory={(categoryId) => showStep('documents', categoryId)}
        />
      )}
      {isCloseDialogOpen && (
        <CloseKitDialog
          kit={kit}
          onConfirm={closeGuide}
          onCancel={() => setIsCloseDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
