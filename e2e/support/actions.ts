import { expect } from '@playwright/test';
import { waitForMailText } from './mail';

export function getControl(scope, name, role = 'button') {
  return scope.getByRole(role, { name, exact: true });
}

/** Screens lower in the stack stay in the DOM, so only visible text counts. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function tapControl(scope, name, role = 'button') {
  return getControl(scope, name, role).tap();
}

export async function tapInDialog(page, name, role = 'button') {
  await tapControl(page.getByRole('dialog'), name, role);
  await expect(page.getByRole('dialog')).toBeHidden();
}

function trackOpenRequests(page) {
  const openRequests = new Set();
  page.on('request', request => {
    if (request.url().includes('/api/')) {
      openRequests.add(request);
    }
  });
  page.on('requestfinished', request => openRequests.delete(request));
  page.on('requestfailed', request => openRequests.delete(request));
  return openRequests;
}

export async function signIn(page, email) {
  const openRequests = trackOpenRequests(page);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await tapControl(page, 'Send me a passcode');
  const passcodeInput = getControl(page, 'Passcode', 'textbox');
  await expect(passcodeInput).toBeVisible();
  await passcodeInput.fill(
    await waitForMailText(email, /(?<=passcode is )\d{8}/),
  );
  await expect(getControl(page, 'Home', 'heading')).toBeVisible();
  // A new program's checklist moves the tiles when it has loaded.
  await expect.poll(() => openRequests.size).toBe(0);
}

export function openTile(page, label) {
  return page.getByTestId('home-tile').filter({ hasText: label }).tap();
}

export async function openFromMenu(page, label) {
  await tapControl(page, 'Menu');
  await tapInDialog(page, label, 'link');
}

export async function pickDateTime(page, label, value) {
  await tapControl(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').locator('input').fill(value);
  await tapInDialog(page, 'Done');
}

export async function selectOption(page, label, optionName) {
  await tapControl(page, new RegExp(`^${label}:`));
  await tapInDialog(page, new RegExp(`^${optionName}`), 'radio');
}
