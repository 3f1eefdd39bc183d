import type { TFunction } from 'i18next';
import { defineScene } from '../define-scene';
import type { Preview } from '../preview';

async function openSampleDrives(preview: Preview, t: TFunction): Promise<void> {
  await preview.press(t('tabs.drives'), 'tab');
  await preview.clickControl('Load sample history');
}

defineScene('drive list, detail and split', async ({ preview, t, capture }) => {
  await openSampleDrives(preview, t);
  await capture('drives-list');
  await preview.press(`${t('drives.purposes.trip')} · `);
  await capture('drives-detail');
  await preview.press(t('common.edit'));
  await capture('drives-edit');
  await preview.getField(t('common.note')).scrollIntoViewIfNeeded();
  await capture('drives-edit-odometer');
  await preview.getField(t('drives.form.odoEnd')).fill('33650');
  await preview.getField(t('common.note')).scrollIntoViewIfNeeded();
  await capture('drives-edit-odometer-mismatch');
  await preview.getField(t('drives.form.odoEnd')).fill('');
  await preview.goBack();
  await preview.press(t('drives.split.open'));
  await capture('drives-split');
  await preview.press(t('drives.split.save'));
  await capture('drives-split-done');
});

defineScene('drive that is recording', async ({ preview, t, capture }) => {
  await openSampleDrives(preview, t);
  await preview.clickControl('Drive 1 mi');
  await capture('drives-list-recording');
  await preview.press(t('drives.inProgress'));
  await capture('drives-detail-recording');
});

defineScene('manual drive', async ({ preview, t, capture }) => {
  await preview.press(t('tabs.drives'), 'tab');
  await capture('drives-empty');
  await preview.press(t('drives.add'));
  await preview.getField(t('drives.form.distance')).fill('1200');
  await preview.press(t('modes.personal'), 'radio');
  await capture('drives-add-error');
  await preview.getField(t('drives.form.distance')).fill('12.4');
  await preview.phone.getByLabel(`${t('drives.form.started')}: ${t('dates.date')}`).fill('2026-12-18');
  await preview.phone.getByLabel(`${t('drives.form.started')}: ${t('dates.time')}`).fill('08:10');
  await preview.phone.getByLabel(`${t('drives.form.ended')}: ${t('dates.time')}`).fill('08:45');
  await preview.getField(t('common.note')).fill('Costco');
  await preview.press(t('common.save'));
  await preview.press(t('modes.work'), 'radio');
  await preview.press(t('drives.filter.vehicleChip'));
  await capture('drives-filtered-empty');
  await preview.press(t('drives.empty.showAll'));
  await preview.press(t('drives.noAddress'));
  await capture('drives-detail-manual');
  await preview.press(t('drives.split.open'));
  await capture('drives-split-no-route');
});

defineScene('vehicles and odometer', async ({ preview, t, capture }) => {
  await openSampleDrives(preview, t);
  await preview.press(new RegExp(`^${t('drives.filter.vehicleChip')}$`));
  await preview.press(t('drives.filter.manageVehicles'));
  await preview.press(t('vehicles.add'));
  await preview.getField(t('vehicles.form.name')).fill('Sienna');
  await preview.getField(t('vehicles.form.make')).fill('Toyota');
  await preview.getField(t('vehicles.form.model')).fill('Sienna');
  await preview.getField(t('vehicles.form.year')).fill('2021');
  await preview.getField(t('vehicles.form.plate')).fill('WRT 4821');
  await capture('vehicles-add');
  await preview.press(t('common.save'));
  await capture('vehicles-list');
  await preview.press('Sienna');
  await capture('vehicles-detail-empty');
  await preview.goBack();
  await preview.press(t('vehicles.default'));
  await preview.press(t('vehicles.reading.add'));
  await preview.getField(t('vehicles.odometer')).fill('33000');
  await capture('vehicles-reading');
  await preview.press(t('common.save'));
  await capture('vehicles-reading-lower');
  await preview.press(t('common.saveAnyway'));
  await capture('vehicles-detail');
  await preview.press(t('common.edit'));
  await capture('vehicles-edit');
  await preview.press(t('vehicles.remove.archive.button'));
  await capture('vehicles-archive');
  await preview.press(new RegExp(`^${t('vehicles.remove.archive.confirm')}$`));
  await capture('vehicles-detail-archived');
});
