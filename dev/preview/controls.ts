import { updateSettings } from './settings';
import { setAppState } from './system/appState';

const previewControls = { updateSettings, setAppState };

declare global {
    interface Window {
        preview: typeof previewControls;
    }
}

/** Lets a test, or a developer in the browser console, change the simulated phone. */
export function exposePreviewControls(): void {
    window.preview = previewControls;
}
