import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { Button } from '../primitives/Button';
import { ViewerNotice } from './ViewerNotice';
import { ViewerSurface, type PageViewerProps } from './ViewerSurface';

export type { ViewerFile } from './useViewerConnection';

export const MAX_AUTOMATIC_RESTARTS = 2;

/**
 * Shows the images and PDFs of one document as a vertical run of pages.
 * `files` must keep its identity: remount with a key when it changes.
 */
export function PageViewer(props: PageViewerProps): ReactNode {
  const { colors } = useTheme();
  const [crashCount, setCrashCount] = useState(0);
  const handleCrash = useCallback(() => setCrashCount((count) => count + 1), []);

  function renderContent(): ReactNode {
    if (props.files.length === 0) return <ViewerNotice title="This document has no pages" />;
    if (crashCount <= MAX_AUTOMATIC_RESTARTS) {
      return <ViewerSurface key={crashCount} {...props} onCrash={handleCrash} />;
    }
    return (
      <ViewerNotice
        title="This document could not be shown"
        description="Close other apps and try again, or export it to open it elsewhere."
      >
        <Button label="Try again" isCompact onPress={() => setCrashCount(0)} />
      </ViewerNotice>
    );
  }

  return (
    <View style={[styles.viewer, { backgroundColor: colors.viewerCanvas }]}>{renderContent()}</View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
});
