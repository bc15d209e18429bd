import { randomUUID } from 'node:crypto';

import { getButton, openApp } from './fixtures';
import { getCuratorSession } from './vendors';

export const createUniqueName = (prefix) => `${prefix} ${randomUUID().slice(0, 6)}`;

export async function openAdmin(page, path = '', preferences = {}) {
  await openApp(page, await getCuratorSession(), `/admin${path}`, preferences);
}

export const getField = (page, label) => page.getByRole('textbox', { name: label, exact: true });
export const getDialogButton = (page, name) => getButton(page.getByRole('dialog'), name);

export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(page, label).fill(text);
}

export async function chooseOption(page, label, option) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog').getByRole('radio', { name: option, exact: true }).click();
}

export async function chooseImage(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Add|Change) image$/).click();
  await (await fileChooser).setFiles(file);
}

export async function chooseTemplateItems(page, section, names) {
  await getButton(page, `Choose ${section}`).click();
  for (const name of names) {
    await page.getByRole('dialog').getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name: new RegExp(`^${name},`) }).click();
  }
  await getButton(page, /^Done/).click();
}

export async function lookUpAccount(page, idText) {
  await getField(page, 'Account ID').fill(idText);
  await getButton(page, 'Find account').click();
}
