import type { Page } from '@playwright/test';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** `values` maps each field's label to the text to type. */
export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) await getField(page, label).fill(text);
}

export function toJpegFile(buffer: Buffer): PickedFile {
  return { name: 'bike.jpg', mimeType: 'image/jpeg', buffer };
}

export async function pickFiles(page: Page, files: PickedFile[], buttonName = 'Add photos') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

/** Presses Save, and returns the body of the request that it sent. */
export async function saveChanges(page: Page) {
  const response = page.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await getButton(page, 'Save').click();
  return (await response).request().postDataJSON();
}
