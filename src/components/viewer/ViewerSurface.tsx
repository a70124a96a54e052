import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../contexts/PlatformContext';
import { useTheme } from '../../contexts/ThemeContext';
import { LoadingIndicator } from './LoadingIndicator';
import { PageCounter } from './PageCounter';
import { PageStateOverlay } from './PageStateOverlay';
import { useViewerConnection, type ViewerFile } from './useViewerConnection';
import { getViewerHtml } from './viewerHtml';

/** A page whose script has not started within this time counts as crashed. */
export const STARTUP_TIMEOUT_MS = 15_000;

export interface PageViewerProps {
  files: readonly ViewerFile[];
  /** The document's title, for screen readers. */
  title: string;
  /** Shown under the password prompt of a protected PDF. */
  passwordHint?: string;
  /** Offers "Replace this page" for a file that cannot be shown. */
  onReplaceFile?: (fileIndex: number) => void;
}

/** One sandboxed page, and the native controls above it. */
export function ViewerSurface({
  files,
  title,
  passwordHint,
  onReplaceFile,
  onCrash,
}: PageViewerProps & { onCrash(): void }): ReactNode {
  const { SandboxedPage } = usePlatform().views;
  const { colors } = useTheme();
  const { pageRef, isReady, status, sendMessage, handleMessage } = useViewerConnection(files);

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(onCrash, STARTUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, onCrash]);

  return (
    <>
      <SandboxedPage
        ref={pageRef}
        html={getViewerHtml(files)}
        accessibilityLabel={`Pages of ${title}`}
        onMessage={handleMessage}
        onCrash={onCrash}
      />
      {status ? (
        <View style={styles.overlay}>
          <PageStateOverlay
            key={status.fileIndex}
            pageState={status.pageState}
            passwordHint={passwordHint}
            onSubmitPassword={(password) =>
              sendMessage({ type: 'submitPassword', fileIndex: status.fileIndex, password })
            }
            onReplace={onReplaceFile && (() => onReplaceFile(status.fileIndex))}
          />
          <PageCounter
            pageIndex={status.pageIndex}
            pageCount={status.pageCount}
            onChange={(pageIndex) => sendMessage({ type: 'goToPage', pageIndex })}
          />
        </View>
      ) : (
        // Opaque, because the page is white until it has received the theme's colours.
        <View style={[styles.overlay, { backgroundColor: colors.viewerCanvas }]}>
          <LoadingIndicator />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
