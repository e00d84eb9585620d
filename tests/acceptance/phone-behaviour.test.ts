import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, Dimensions, Keyboard } from 'react-native';

import { buildJob } from '../support/builders';
import { renderApp } from '../support/render-app';
import { getInput, pressButton, typeText, waitUntilIdle } from '../support/user-actions';

const EDITOR = { jobs: [buildJob()], url: '/jobs/job-1/edit' };
const DEFAULT_WINDOW = Dimensions.get('window');

let backListeners;

beforeEach(() => {
  backListeners = [];
  Dimensions.set({ window: { ...DEFAULT_WINDOW, width: 390, height: 844, fontScale: 1 } });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.unshift(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
});

/** Android calls the newest listener first and stops at one that returns true. */
async function pressHardwareBack() {
  act(() => void backListeners.some((listener) => listener()));
  await waitUntilIdle();
}

function isInsideScrollView(element) {
  return (
    element !== null && (element.type === 'RCTScrollView' || isInsideScrollView(element.parent))
  );
}

test('hardware Back closes an open sheet before the screen', async () => {
  await renderApp(EDITOR);
  await pressButton('Add material');
  await pressHardwareBack();

  expect(screen.queryByText('Add a cost')).toBeNull();
  expect(getInput('Job title')).toBeOnTheScreen();
});

test('hardware Back asks before discarding a changed form', async () => {
  await renderApp(EDITOR);
  typeText('Job title', 'New title');
  await pressHardwareBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('hardware Back cancels a dialog', async () => {
  const app = await renderApp({ jobs: [buildJob()], url: '/jobs/job-1' });
  await pressButton('Delete job');
  await pressHardwareBack();

  expect(screen.queryByText('Delete Q-0001?')).toBeNull();
  expect(app.getPathname()).toBe('/jobs/job-1');
});

test('the screen behind a sheet is hidden from a screen reader', async () => {
  await renderApp(EDITOR);
  await pressButton('Add material');

  expect(screen.queryByRole('button', { name: 'Save job' })).toBeNull();
});

test('the keyboard is dismissed before a sheet opens', async () => {
  await renderApp(EDITOR);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressButton('Add material');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a decimal field has a return key, which the iOS decimal pad needs to finish', async () => {
  await renderApp(EDITOR);
  expect(getInput('Your price').props).toMatchObject({
    inputMode: 'decimal',
    returnKeyType: 'done',
  });
});

test('a field error is announced', async () => {
  await renderApp(EDITOR);
  typeText('Target margin', '100');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Margin must be between 0 and 95 %',
  );
});

test('a toast is announced', async () => {
  const { services } = await renderApp(EDITOR);
  services.storage.failsWrites = true;
  await pressButton('Save job');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Job not saved/),
  );
});

test('saving a job plays the success haptic', async () => {
  const { services } = await renderApp(EDITOR);
  await pressButton('Save job');

  expect(services.haptics.playedFeedback).toEqual(['success']);
});

test.each([
  ['pinned on a standard phone', {}, false],
  ['in the content at a font scale of 1.5', { fontScale: 1.5 }, true],
  ['in the content at a height under 480', { height: 479 }, true],
])('the footer is %s', async (_description, windowChanges, isScrolling) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...windowChanges } });
  await renderApp(EDITOR);

  expect(isInsideScrollView(screen.getByRole('button', { name: 'Save job' }))).toBe(isScrolling);
});
