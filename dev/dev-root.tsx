import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

export function DevRoot(): ReactNode {
  const [content, setContent] = useState<ReactNode>(null);

  useEffect(() => {
    // A rejection is left unhandled so that the development error overlay shows it.
    void startPlatform().then(setContent);
  }, []);

  return content;
}

/** Imports lazily: a phone cannot run the DOM modules, and a browser lacks the native ones. */
async function startPlatform(): Promise<ReactNode> {
  if (Platform.OS === 'web') return (await import('./browser/start-browser')).startBrowser();
  return (await import('./start-phone')).startPhone();
}
