import { screen } from '@testing-library/react-native';
import { createUniqueEmail } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { completeProfileSetup, completeSignIn } from '../support/signInSteps';

test('a first sign-in ends on an empty Feed with an Add friend button', async () => {
    await renderApp();

    await completeSignIn(createUniqueEmail());
    await completeProfileSetup('Gran');

    expect(await screen.findByText(/No posts yet\./)).toBeOnTheScreen();
    expect(screen.getByText(/Add a friend with a QR code/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add friend' })).toBeOnTheScreen();
});
