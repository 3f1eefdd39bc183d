import 'expo';
import { createRoot } from 'react-dom/client';
import { createRuntime } from '@/app/runtime';
import { createPreviewServices } from './preview/create-preview-services';
import { loadFonts } from './preview/load-fonts';
import { Preview } from './preview/Preview';

async function startPreview(): Promise<void> {
  const [services] = await Promise.all([createPreviewServices(), loadFonts()]);
  const root = createRoot(document.getElementById('root')!);
  root.render(<Preview runtime={createRuntime(services)} services={services} />);
}

void startPreview();
