import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import {createRoot} from 'react-dom/client';

import {createPreview} from './createPreview';

document.fonts.add(await new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`).load());

window.preview = await createPreview(import.meta.env.VITE_API_URL as string);
createRoot(document.getElementById('root') as HTMLElement).render(<window.preview.App />);
window.parent.dispatchEvent(new Event('previewready'));
