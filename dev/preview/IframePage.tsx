import { useImperativeHandle, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';

import type { SandboxedPageProps } from '../../src/platform/views';

/** Runs before the page's Content-Security-Policy element, which would otherwise block it. */
const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

/** Stands in for the WebView. Like it, the frame has an opaque origin. */
export function IframePage({
  ref,
  html,
  accessibilityLabel,
  onMessage,
}: SandboxedPageProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const bridgedHtml = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  useLayoutEffect(() => {
    function handleMessage(event: MessageEvent<unknown>): void {
      const isFromFrame = event.source === frameRef.current?.contentWindow;
      if (isFromFrame && typeof event.data === 'string') onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      sandbox="allow-scripts"
      srcDoc={bridgedHtml}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}
