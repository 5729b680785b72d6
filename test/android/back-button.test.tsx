import { screen, waitFor } from '@testing-library/react-native';
import { countTrayItems, openCamera, selectOption } from '../support/cameraSteps';
import { createMember, createUniqueEmail } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { receiveCode, submitEmail } from '../support/signInSteps';
import { pressAndroidBackButton } from '../support/systemEvents';
import { testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

test('returns from the sign-in code to the typed address', async () => {
    const email = createUniqueEmail();
    await renderApp();
    await submitEmail(email);
    await receiveCode(email);

    pressAndroidBackButton();

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(email);
});

test('stops a recording and keeps the clip', async () => {
    await openCamera();
    await selectOption('Video');
    await pressButton('Start recording');

    pressAndroidBackButton();

    await waitFor(() => expect(countTrayItems()).toBe(1));
});

test('closes an open sheet', async () => {
    await renderApp({ member: await createMember(testApi), url: '/settings' });
    await pressButton(/^Download my data/);
    expect(screen.queryByRole('button', { name: 'Sign out' })).not.toBeOnTheScreen();

    pressAndroidBackButton();

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
