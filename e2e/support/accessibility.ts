import { expect } from '@playwright/test';
import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
  'button',
  'input',
  'textarea',
  ...['button', 'link', 'radio', 'checkbox', 'tab', 'switch'].map(
    role => `[role=${role}]`,
  ),
].join();

async function listSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 160)}`),
    );
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .map(control => control.closest('label') ?? control)
          .filter(
            target =>
              Math.min(target.offsetWidth, target.offsetHeight) < minSize,
          )
          .map(
            target => `target-size: ${target.ariaLabel ?? target.textContent}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Polls, because contrast is low while a dialog or toast fades. */
export async function expectAccessible(page) {
  const listProblems = async () => [
    ...(await listSeriousViolations(page)),
    ...(await listSmallTargets(page)),
  ];
  await expect(
    page.getByLabel('Loading', { exact: true }).filter({ visible: true }),
  ).toHaveCount(0);
  await expect.poll(listProblems).toEqual([]);
}
