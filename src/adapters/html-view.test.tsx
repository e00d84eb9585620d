import { act, render, screen } from '@testing-library/react-native';

import { HtmlView } from './html-view';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  render(<HtmlView html="<p>Quote</p>" label="Quote" />);
  return screen.getByLabelText('Quote');
}

test('disables scripts', () => {
  expect(renderWebView().props.javaScriptEnabled).toBe(false);
});

test.each([
  ['about:blank', true],
  ['https://example.com', false],
  ['tel:01134960142', false],
])('answers a navigation to %s with %s', (url, isAllowed) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test('mounts a new web view after its process is killed', () => {
  const webView = renderWebView();

  act(() => webView.props.onRenderProcessGone());

  expect(screen.getByLabelText('Quote') === webView).toBe(false);
});
