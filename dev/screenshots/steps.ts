import type { Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';

const PATIENCE = { timeout: 8000 };

type Role = 'button' | 'tab' | 'radio' | 'combobox';

/** A bare label is a button's, and a pattern stands for a row. */
export type Step =
  | ParseKeys
  | RegExp
  | { press: ParseKeys; role?: Role; values?: Record<string, string> }
  | { field: ParseKeys; text: string }
  | { button: ParseKeys; csv: string };

export const nameOfSteps = (steps: Step[]): string =>
  steps
    .map(step =>
      typeof step === 'object' && 'press' in step ? step.press : step,
    )
    .filter(step => typeof step === 'string' || step instanceof RegExp)
    .flatMap(press => String(press).match(/\w{2,}/g) ?? 'row')
    .join('-');

/** Acts in the topmost sheet, or on the screen while none is open. */
export async function takeStep(
  page: Page,
  step: Step,
  t: TFunction,
): Promise<void> {
  const sheets = page.getByRole('dialog');
  const front = (await sheets.count()) ? sheets.last() : page;
  const press = (name: string | RegExp, role: Role = 'button'): Promise<void> =>
    front.getByRole(role, { name }).first().click(PATIENCE);

  if (typeof step === 'string') {
    await press(t(step));
  } else if (step instanceof RegExp) {
    await press(step);
  } else if ('press' in step) {
    await press(t(step.press, { replace: step.values }), step.role);
  } else if ('field' in step) {
    await front
      .getByRole('textbox', { name: t(step.field) })
      .fill(step.text, PATIENCE);
  } else {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      press(t(step.button)),
    ]);
    await chooser.setFiles({
      name: 'sheet.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(step.csv),
    });
  }
}
