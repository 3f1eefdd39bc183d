import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';
import type { Drive } from '@/features/drives/drive';
import { LANGUAGES } from '@/i18n/languages';
import {
  storeDrives,
  storeMidnightReading,
  storeVehicleFields,
  renderTestReport,
} from '@tests/support/report-records';
import { startRuntime } from '@tests/support/start-runtime';
import { expect, test } from './preview';

const LONG_ADDRESS =
  'Şehit Öğretmen Çağrı Işıkgöz Caddesi No: 128, Güneşli Mahallesi, Bağcılar İş Merkezi, Kat 14, 34212 İstanbul';
const HTML_NOTE = '<b>Tip</b> & <script>alert("x")</script> </td></table> &amp;';
const DIFFICULT_DRIVES: Partial<Drive>[] = [
  {},
  { startAddress: LONG_ADDRESS, note: HTML_NOTE },
  { endAddress: 'W'.repeat(200), category: 'pickup', distanceMiles: 999.99 },
  { note: 'Waited at the gate, then took the long way around the airport. '.repeat(7), category: 'personal' },
  { startAddress: null, note: 'Gate code\n\n4471 🚗 東京', category: 'otherBusiness' },
];

/** Prints `page` with Chromium, and returns the text of each page of the PDF with single spaces. */
async function readPdfPages(page: Page): Promise<string[]> {
  const pdf = await page.pdf({ preferCSSPageSize: true, path: test.info().outputPath('report.pdf') });
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

async function startWithDrives(drives: Partial<Drive>[]) {
  const app = await startRuntime();
  storeMidnightReading(app, '2026-01-01', 131_480);
  storeDrives(app, drives);
  return app;
}

function repeatDrives(driveCount: number): Partial<Drive>[] {
  return Array.from({ length: driveCount }, (_, index) => DIFFICULT_DRIVES[index % DIFFICULT_DRIVES.length]);
}

/** Returns the text of each element whose content extends beyond it. */
function findOverflows(page: Page): Promise<string[]> {
  return page.$$eval('.content, header, footer, dl, td, th', (elements) =>
    elements
      .filter(
        (element) => element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight,
      )
      .map((element) => element.textContent.slice(0, 80)),
  );
}

test('the PDF from the Reports screen has the deduction that the screen shows', async ({ preview, page }) => {
  await preview.selectControl('Premium', 'active');
  await preview.clickControl('Load sample history');
  await preview.press('Profit', 'tab');
  await preview.press('Mileage report');
  await preview.press('Last month', 'radio');
  await expect(preview.getText(/work miles · /)).toBeVisible();

  const [reportTab] = await Promise.all([page.waitForEvent('popup'), preview.press('Generate PDF')]);
  await reportTab.waitForLoadState();

  const [summary] = await readPdfPages(reportTab);
  expect(summary).toContain(`Deduction ${await preview.getText(/^\$[\d,.]+$/).textContent()}`);
});

test('the PDF lists the date, addresses, purpose, odometer readings and miles of two drives', async ({
  page,
}) => {
  const app = await startWithDrives([
    { distanceMiles: 3.2, category: 'pickup' },
    { localDate: '2027-01-06', startAddress: '75 Colter Way', endAddress: '90 Orrin Pkwy', note: 'Airport' },
  ]);
  await page.setContent(renderTestReport(app).html);

  const [, log] = await readPdfPages(page);

  expect(log).toContain(
    'Jan 5, 2027 418 Tindle Rd 75 Colter Way Business: driving to pickup *131,480.0 *131,483.2 3.20 ' +
      'Jan 6, 2027 75 Colter Way 90 Orrin Pkwy Business: ride or delivery Airport *131,483.2 *131,493.2 10.00',
  );
});

test('a long Turkish address and a note with HTML print as typed', async ({ page }) => {
  await page.setContent(renderTestReport(await startWithDrives(DIFFICULT_DRIVES)).html);

  const [, log] = await readPdfPages(page);

  expect(log).toContain(LONG_ADDRESS);
  expect(log).toContain(HTML_NOTE);
});

test('a note that is longer than a page continues on the next', async ({ page }) => {
  const lines = Array.from({ length: 100 }, (_, index) => `L${index}`);
  await page.setContent(renderTestReport(await startWithDrives([{ note: lines.join('\n') }])).html);

  const pages = await readPdfPages(page);

  expect(pages.join(' ').match(/\bL\d+/g)).toEqual(lines);
});

test('5,000 drives print in whole rows, with column headers and a number on every page', async ({ page }) => {
  const drives = Array.from({ length: 5000 }, (_, index) => ({
    startAddress: `start${index} ${index % 7 === 0 ? LONG_ADDRESS : 'Tindle Rd'}`,
    note: index % 5 === 0 ? `${HTML_NOTE} end${index}` : null,
  }));
  const { html, pageCount } = renderTestReport(await startWithDrives(drives));
  await page.setContent(html);

  const [, ...logPages] = await readPdfPages(page);

  expect(logPages).toHaveLength(pageCount - 1);
  expect(logPages.join(' ').match(/start\d+/g)).toEqual(drives.map((_, index) => `start${index}`));
  logPages.forEach((text, index) => {
    expect(text).toContain('Date Start address End address Purpose Start odometer End odometer Miles');
    expect(text).toContain(`Page ${index + 2} of ${pageCount}`);
    expect(text.match(/end\d+/g)?.map((word) => word.slice(3))).toEqual(
      text.match(/(?<=start)\d*[05]\b/g) ?? undefined,
    );
  });
});

for (const fontFamily of ['DejaVu Sans', 'serif', 'monospace']) {
  test(`the page count is the same in ${fontFamily}`, async ({ page }) => {
    const { html, pageCount } = renderTestReport(await startWithDrives(repeatDrives(100)));
    await page.setContent(html);
    await page.addStyleTag({ content: `body { font-family: ${fontFamily} }` });

    expect(await readPdfPages(page)).toHaveLength(pageCount);
  });
}

for (const language of LANGUAGES) {
  test(`no text overflows its cell or page in a wide font, in ${language}`, async ({ page }) => {
    const app = await startWithDrives(repeatDrives(60));
    const vehicleIds = Array.from({ length: 12 }, (_, index) => `vehicle-${index}`);
    vehicleIds.forEach((id) =>
      storeVehicleFields(app, { id, name: LONG_ADDRESS, make: 'Toyota', plate: id }),
    );
    storeDrives(
      app,
      vehicleIds.map((id) => ({ id, vehicleId: id, localDate: '2026-08-20' })),
    );
    await page.setContent(renderTestReport(app, { includesPersonal: true }, language).html);
    await page.addStyleTag({ content: 'body { font-family: "DejaVu Sans", Verdana, sans-serif }' });

    expect(await findOverflows(page)).toEqual([]);
  });
}
