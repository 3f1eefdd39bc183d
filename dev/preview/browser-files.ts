import type { PickedFile } from '@/services/files';
import type { FakeServices } from '../fakes/create-fake-services';
import { createFakeFiles } from '../fakes/fake-files';
import { createFakePdf } from '../fakes/fake-pdf';
import { createFakeSharing } from '../fakes/fake-sharing';

/** Long enough to see the progress state. */
const RENDER_DURATION_MS = 1000;

function pickBrowserFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

function openHtml(html: string): void {
  const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  if (!tab) throw new Error('The browser blocked the tab for the report');
}

function downloadText(fileName: string, text: string, mimeType: string): void {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Sharing a PDF opens its HTML in a new tab, and sharing a text file downloads it. */
export function createBrowserFileServices(): Pick<FakeServices, 'files' | 'pdf' | 'sharing'> {
  const files = { ...createFakeFiles(), pickFile: pickBrowserFile };
  const pdf = createFakePdf(RENDER_DURATION_MS);
  async function shareFile(uri: string, mimeType: string): Promise<void> {
    const html = pdf.documents.get(uri)?.html;
    const text = files.cacheFiles.get(uri);
    if (html !== undefined) openHtml(html);
    else if (text !== undefined) downloadText(uri.slice(uri.lastIndexOf('/') + 1), text, mimeType);
    else throw new Error(`No file has uri ${uri}`);
  }
  return { files, pdf, sharing: { ...createFakeSharing(), shareFile } };
}
