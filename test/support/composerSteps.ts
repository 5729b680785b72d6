import { fireEvent, screen } from '@testing-library/react-native';
import { openCamera, pickFromGallery } from './cameraSteps';
import { createLocalPhotos } from './draftHarness';
import type { Member } from './factories';
import { pressButton } from './userActions';

/** Picks photos in the Camera and continues to the Composer. */
export async function openComposer(options: { member?: Member; photoCount?: number } = {}) {
    const app = await openCamera({ member: options.member });
    await pickFromGallery(app.device, ...(await createLocalPhotos(options.photoCount ?? 1)));
    await pressButton('Next');
    await screen.findByText('New post');
    return app;
}

export async function typeCaption(text: string) {
    fireEvent.changeText(await screen.findByLabelText('Caption'), text);
}

/** Opens the audience sheet from its default, and selects the groups. */
export async function selectGroups(...groupNames: string[]) {
    await pressButton(/^All mutual friends/);
    for (const groupName of groupNames) {
        fireEvent.press(
            await screen.findByRole('checkbox', { name: new RegExp(`^${groupName},`) }),
        );
    }
}

/** Ends on the Feed, with the draft in its banner and the device still offline. */
export async function shareOffline(caption: string, member?: Member) {
    const app = await openComposer({ member });
    await typeCaption(caption);
    app.device.network.setOnline(false);
    await pressButton('Share');
    await screen.findByText('Saved as a draft');
    return app;
}
