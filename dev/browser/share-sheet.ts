interface ShareAction {
  label: string;
  perform: () => void;
}

/** Stands in for the system share sheet, and resolves when it closes. */
export function showShareSheet(fileName: string, action: ShareAction): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.className = 'share-sheet';
  dialog.ariaLabel = 'Share sheet';
  dialog.append(
    createTextElement('h2', fileName),
    createTextElement('p', 'On a phone, the system share sheet opens here.'),
    createButton(action.label, () => {
      dialog.close();
      action.perform();
    }),
    createButton('Close', () => dialog.close()),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

function createButton(label: string, onclick: () => void): HTMLElement {
  return Object.assign(createTextElement('button', label), { onclick });
}
