import { createRoot } from 'react-dom/client';
import { AppRoot } from '../../src/AppRoot';
import { previewControls } from './controls';
import { createPreviewPlatform } from './previewPlatform';
import { completeUninstall } from './uninstall';

window.preview = previewControls;

await completeUninstall();
const platform = await createPreviewPlatform();
createRoot(document.getElementById('root')!).render(
  <AppRoot platform={platform} />,
);
