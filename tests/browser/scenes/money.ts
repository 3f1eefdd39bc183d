import { defineScene } from '../define-scene';
import { dragRowLeft } from '../money-steps';

defineScene('money expenses', async ({ preview, t, capture }) => {
  await preview.press(t('tabs.expenses'), 'tab');
  await capture('expenses-empty');
  await preview.clickControl('Load sample history');
  await capture('expenses-list');
  // The drag starts on the row's padding. A phone ends the press when a swipe starts, but a browser keeps it dimmed.
  await dragRowLeft(preview.phone.getByRole('button', { name: '$' }).nth(1).locator('..'), 170);
  await capture('expenses-swipe');
  await preview.page.mouse.up();
  await preview.getText(t('common.undo')).waitFor();
  await capture('expenses-undo');
  await preview.press(t('common.undo'));
  await preview.press(t('expenses.categories.gas'));
  await capture('expenses-edit');
  await preview.goBack();
  await preview.press(t('expenses.add'));
  await preview.getField(t('expenses.form.amount')).fill('100000');
  await preview.phone.getByLabel(`${t('expenses.form.spentAt')}: ${t('dates.date')}`).fill('2099-01-01');
  await capture('expenses-errors');
  await preview.getField(t('expenses.form.amount')).fill('12500');
  await preview.phone.getByLabel(`${t('expenses.form.spentAt')}: ${t('dates.date')}`).fill('2025-09-15');
  await preview.press(t('common.save'));
  await capture('expenses-other-month');
  await preview.press(t('expenses.viewMonth'));
  await capture('expenses-one');
});

defineScene('money earnings', async ({ preview, t, capture }) => {
  await preview.press(t('tabs.profit'), 'tab');
  await preview.press(t('profit.earnings'));
  await capture('earnings-empty');
  await preview.clickControl('Load sample history');
  await capture('earnings-list');
  await preview.press(t('earnings.add'));
  await preview.getField(t('earnings.form.amount')).fill('142.50');
  await preview.getField(t('earnings.form.tips')).fill('38');
  await capture('earnings-add');
  await preview.getField(t('earnings.form.tips')).fill('100000');
  await capture('earnings-errors');
});

defineScene('money offer payout', async ({ preview, t, capture }) => {
  await preview.press(t('tabs.offers'), 'tab');
  await preview.press(t('offers.check.title'));
  await preview.getField(t('offers.check.payout')).fill('12');
  await preview.press(t('offers.check.save'));
  await preview.press('$12');
  await preview.getField(t('offers.detail.received')).fill('14.50');
  await preview.getField(t('offers.detail.receivedTips')).fill('4');
  await preview.press(t('common.save'));
  await preview.getText(t('common.saved')).waitFor();
  await preview.getText(t('common.saved')).waitFor({ state: 'hidden' });
  await preview.getText(t('offers.detail.delete')).scrollIntoViewIfNeeded();
  await capture('offers-payout');
  await preview.press(t('earnings.countedInEarnings'));
  await capture('earnings-from-offer');
});
