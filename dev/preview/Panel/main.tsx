import {createRoot} from 'react-dom/client';

import {Panel} from './Panel';

const CONNECT_DURATION_MS = 600;

const frame = document.querySelector('iframe') as HTMLIFrameElement;
const root = createRoot(document.getElementById('panel') as HTMLElement);
let loadCount = 0;

// Each load of the app has new stand-ins with default settings, so the key resets the panel too.
function renderPanel(): void {
  const preview = frame.contentWindow?.preview;
  if (preview) {
    preview.probeSimulation.probeClient.connectDurationMs = CONNECT_DURATION_MS;
    root.render(<Panel key={loadCount++} preview={preview} />);
  }
}

window.addEventListener('previewready', renderPanel);
renderPanel();
