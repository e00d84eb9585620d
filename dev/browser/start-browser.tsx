import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { AppRoot } from '@/app-root';

import { ScenarioHandle } from '../controls/scenario-handle';
import { startScenario } from '../scenario/start-scenario';

import { createBrowserServices } from './browser-services';
import { DesktopFrame } from './desktop-frame';
import { createBrowserDocuments } from './documents';
import { simulateFontScale } from './font-scale';
import './preview.css';

const MIN_DESKTOP_WIDTH = 820;
const FONT_SCALES = { normal: 1, large: 1.5, largest: 2 };

export async function startBrowser(): Promise<ReactNode> {
  const isFramed = window.parent !== window;
  if (!isFramed && window.innerWidth >= MIN_DESKTOP_WIDTH) return <DesktopFrame />;

  // react-native-web does not define this function.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });

  const { files, printer, sharedFiles } = createBrowserDocuments();
  const platform = await createBrowserServices({ files, printer });
  const { services, controller } = await startScenario(platform);
  simulateFontScale(FONT_SCALES[controller.getScenario().textSize]);
  window.preview = { controller, sharedFiles };

  return (
    <>
      <AppRoot services={services} />
      {!isFramed && !navigator.webdriver && <ScenarioHandle controller={controller} />}
    </>
  );
}
