/** Independent of the app's theme, so that the controls cannot be mistaken for the app. */
export const CONTROL_COLORS = {
  background: '#16181d',
  surface: '#2a2e37',
  text: '#f2f4f8',
  secondaryText: '#a9b0be',
  selectedBackground: '#a9c7ff',
  selectedText: '#0d1b33',
};
