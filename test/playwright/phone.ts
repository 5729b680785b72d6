import type { FileChooser, Page } from '@playwright/test';
import type { SettingsUpdate } from '../../dev/preview/settings';
import type { Display } from './displays';
import { createNetwork } from './network';

type GallerySelection = Parameters<FileChooser['setFiles']>[0];

/** Wraps a page that shows the preview with the actions of a phone and its owner. */
export async function createPhone(page: Page, apiUrl: string, { width, height, insets }: Display) {
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    const gallerySelections: GallerySelection[] = [];
    page.on('filechooser', (chooser) => chooser.setFiles(gallerySelections.shift() ?? []));

    return {
        page,
        network: await createNetwork(page, apiUrl),

        updateSettings(update: SettingsUpdate) {
            return page.evaluate((value) => window.preview.updateSettings(value), update);
        },

        setAppState(state: 'active' | 'background') {
            return page.evaluate((value) => window.preview.setAppState(value), state);
        },

        /** Of several buttons with this name, presses the topmost: a dialog's, or a sheet's. */
        pressButton(name: string | RegExp) {
            return page.getByRole('button', { name, exact: true }).last().click();
        },

        answerDialog(name: string) {
            return page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
        },

        /** Call it before the action that opens the gallery, which otherwise is cancelled. */
        queueGallerySelection(files: GallerySelection) {
            gallerySelections.push(files);
        },

        /** Shows the open scanner an image of a QR code, or a code with the given payload. */
        async presentQrCode(code: Buffer | string) {
            await page.getByTestId('qr-scanner-view').waitFor();
            await page.evaluate(pasteContent, typeof code === 'string' ? code : [...code]);
        },
    };
}

function pasteContent(content: string | number[]) {
    const clipboardData = new DataTransfer();
    if (typeof content === 'string') clipboardData.setData('text/plain', content);
    else clipboardData.items.add(new File([new Uint8Array(content)], 'image'));
    window.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
