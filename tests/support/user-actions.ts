import { act, fireEvent, screen } from 'expo-router/testing-library';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  persist: () => {},
};
/** React commits between steps: a sheet mounts, is measured, animates and then reports. */
const IDLE_STEPS_MS = [20, 20, 40, 300, 20];

const measuredViews = new WeakSet();

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The test renderer has no layout engine, and a sheet does not open until it is measured. */
function measureNewViews() {
  const views = screen.UNSAFE_root.findAll(
    (view) =>
      typeof view.type === 'string' &&
      (view.props.onLayout || view.props.onContentSizeChange) &&
      !measuredViews.has(view),
  );
  for (const view of views) {
    measuredViews.add(view);
    act(() => {
      view.props.onLayout?.(LAYOUT_EVENT);
      view.props.onContentSizeChange?.(390, 400);
    });
  }
}

/** Lets pending writes, navigation and animations finish. */
export async function waitUntilIdle() {
  for (const durationMs of IDLE_STEPS_MS) {
    await advanceTime(durationMs);
    measureNewViews();
  }
}

/** Presses the first control that has the accessible `name`. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await waitUntilIdle();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function chooseOption(name) {
  return pressControl('radio', name);
}

export function openTab(name) {
  return pressControl(/^(tab|button)$/, name);
}

export function getInput(label) {
  return screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
}

export function typeText(label, text) {
  fireEvent.changeText(getInput(label), text);
}

/** The HTML that the quote preview shows. */
export function getPreviewHtml() {
  return screen.getByLabelText('Quote preview').props.html;
}

/** Presses a button twice within one frame. */
export async function doubleTap(name) {
  const [button] = screen.getAllByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitUntilIdle();
}
