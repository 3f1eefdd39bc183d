import { openTab, pressButton, renderApp } from './render-app';
import type { TestRuntime } from './start-runtime';

export async function openReports(app: TestRuntime) {
  await renderApp(app);
  await openTab('Profit');
  await pressButton(/Mileage report/);
}

/** The request behind the PDF that the share sheet last received. */
export function getSharedPdf({ services }: TestRuntime) {
  return services.pdf.documents.get(services.sharing.sharedFiles.at(-1)!.uri)!;
}
