import type { Page } from '@playwright/test';

type AccessibleName = string | RegExp;

export function getButton(page: Page, name: AccessibleName) {
  return page.getByRole('button', { name, exact: true }).first();
}

export function pressButton(page: Page, name: AccessibleName) {
  return getButton(page, name).click();
}

export function chooseOption(page: Page, name: AccessibleName) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function getInput(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** `fields` maps input labels to the text to type. */
export async function fillFields(page: Page, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    // Unlike `fill`, `click` waits until a sheet has stopped moving.
    await getInput(page, label).click();
    await getInput(page, label).fill(text);
  }
}

export async function addCost(page: Page, buttonName: string, fields: Record<string, string>) {
  await pressButton(page, buttonName);
  await fillFields(page, fields);
  await pressButton(page, /^Add [£\d]/);
}

export async function enterJobDetails(page: Page, title: string, clientName: string) {
  await fillFields(page, { 'Job title': title });
  await pressButton(page, /^Client, /);
  await fillFields(page, { 'Client name': clientName });
  await pressButton(page, 'Done');
}

/** Presses the button that opens the file picker, and picks `file`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  file: { name: string; content: string | Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name: file.name, mimeType: '', buffer: Buffer.from(file.content) });
}

export function confirmDialog(page: Page) {
  return page.getByRole('alertdialog').getByRole('button').first().click();
}
