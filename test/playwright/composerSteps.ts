import { pickFromGallery } from './cameraSteps';
import type { Phone } from './phone';

/** Starts on a tab. Picks the files in the Camera and continues to the Composer. */
export async function composePost(phone: Phone, filePaths: string[], caption = '') {
    await phone.page.getByRole('tab', { name: 'Camera' }).click();
    await pickFromGallery(phone, filePaths);
    await phone.pressButton('Next');
    await phone.page.getByLabel('Caption', { exact: true }).fill(caption);
}
