import { useEffect, useRef, useState, type ReactNode } from 'react';

import { ScenarioPanel } from '../controls/scenario-panel';

import type { PreviewHandle } from './preview-handle';

const POLL_INTERVAL_MS = 200;

/**
 * Runs the app in a phone-sized iframe, beside the scenario controls. An iframe gives the app's
 * modals, sheets and window dimensions the phone's bounds, which a sized container would not.
 */
export function DesktopFrame(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(location.href);
  const [preview, setPreview] = useState<PreviewHandle>();

  useEffect(() => {
    const timer = setInterval(() => {
      const appWindow = frameRef.current?.contentWindow;
      if (appWindow?.preview === undefined) return;
      setPreview(appWindow.preview);
      // Mirroring the route in the address bar lets a reload return to the same screen.
      const appUrl = appWindow.location.href;
      if (appUrl !== location.href) history.replaceState(null, '', appUrl);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="desktop">
      <iframe ref={frameRef} title="Quotewright" src={initialUrl} className="desktop-phone" />
      <div className="desktop-controls">
        {preview && <ScenarioPanel controller={preview.controller} />}
      </div>
    </div>
  );
}
