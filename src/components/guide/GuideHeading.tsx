import type { ReactNode } from 'react';

import type { OpenedKit } from '../../kit/openKit';
import { useOpenedKitStore } from '../../store/openedKitStore';
import { Notice } from '../primitives/Notice';
import { StepHeading } from '../primitives/Progress';

export interface GuideStepProps {
  kit: OpenedKit;
  position: { stepIndex: number; stepCount: number; stepName: string };
}

function TestResult(): ReactNode {
  const { origin, opening } = useOpenedKitStore();
  if (origin.kind !== 'test' || opening.status !== 'open') return null;
  return opening.isLatestOwnKit ? (
    <Notice
      tone="success"
      title="Your card and file work"
      advice="This is what your family will see."
    />
  ) : (
    <Notice
      title="This isn’t your latest kit"
      advice="It opens, but test the newest card and file too."
    />
  );
}

interface GuideHeadingProps extends Pick<GuideStepProps, 'position'> {
  title: string;
  description?: string;
}

export function GuideHeading({ position, title, description }: GuideHeadingProps): ReactNode {
  return (
    <>
      {position.stepIndex === 0 && <TestResult />}
      <StepHeading {...position} title={title} description={description} />
    </>
  );
}
