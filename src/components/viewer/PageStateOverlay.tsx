import type { ReactNode } from 'react';

import { Button } from '../primitives/Button';
import { LoadingIndicator } from './LoadingIndicator';
import { PasswordPrompt } from './PasswordPrompt';
import type { PageState } from './protocol';
import { ViewerNotice } from './ViewerNotice';

interface PageStateOverlayProps {
  pageState: PageState;
  passwordHint?: string;
  onSubmitPassword(password: string): void;
  onReplace?: () => void;
}

/** Says why the current page is blank, and what to do about it. */
export function PageStateOverlay({
  pageState,
  passwordHint,
  onSubmitPassword,
  onReplace,
}: PageStateOverlayProps): ReactNode {
  const replaceButton = onReplace && (
    <Button label="Replace this page" isCompact onPress={onReplace} />
  );

  switch (pageState) {
    case 'rendered':
      return null;
    case 'loading':
      return <LoadingIndicator />;
    case 'passwordRequired':
    case 'passwordSubmitted':
    case 'passwordIncorrect':
      return (
        <PasswordPrompt
          hint={passwordHint}
          isBusy={pageState === 'passwordSubmitted'}
          isIncorrect={pageState === 'passwordIncorrect'}
          onSubmit={onSubmitPassword}
        />
      );
    case 'damaged':
      return (
        <ViewerNotice
          title="This page is damaged"
          description={
            onReplace
              ? 'It cannot be shown. Add it again from the original.'
              : 'It cannot be shown. Look for the original or another copy.'
          }
        >
          {replaceButton}
        </ViewerNotice>
      );
    case 'unsupported':
      return (
        <ViewerNotice
          title="This kind of file cannot be shown here"
          description="Export the document to open it in another app."
        >
          {replaceButton}
        </ViewerNotice>
      );
  }
}
