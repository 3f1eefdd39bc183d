import 'expo';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { createRuntime } from '@/app/runtime';
import { createPreviewServices } from './preview/create-preview-services';
import { logFailure } from './preview/faults';
import { applyFontScale } from './preview/font-scale';
import { loadFonts } from './preview/load-fonts';
import { fontScale } from './preview/phone-settings';
import { Preview } from './preview/Preview';

async function startPreview(): Promise<void> {
  const [services] = await Promise.all([createPreviewServices(), loadFonts()]);
  // Hides inactive tabs from focus and screen readers, as on a phone.
  enableScreens();
  applyFontScale(fontScale.get());
  const root = createRoot(document.getElementById('root')!, { onCaughtError: logFailure });
  root.render(<Preview runtime={createRuntime(services)} services={services} />);
}

void startPreview();
