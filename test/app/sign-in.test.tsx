import { screen } from '@testing-library/react-native';
import { createMember, createUniqueEmail } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { completeSignIn, enterCode, receiveCode, submitEmail } from '../support/signInSteps';
import { rejectMail, testApi } from '../support/testApi';
import { pressButton } from '../support/userActions';

function createWrongCode(code: string) {
    return code === '000000' ? '000001' : '000000';
}

test('takes a returning member to the Feed, without Profile Setup', async () => {
    const { email } = await createMember(testApi);
    await renderApp();

    await completeSignIn(email);

    expect(await screen.findByRole('tab', { name: 'Feed', selected: true })).toBeOnTheScreen();
});

test('treats an address with spaces and capitals as the clean address', async () => {
    const member = await createMember(testApi);
    const { services } = await renderApp();

    await submitEmail(` ${member.email.toUpperCase()} `);
    await enterCode(await receiveCode(member.email));

    await screen.findByRole('tab', { name: 'Feed' });
    expect(services.sessionStore.getState().session?.userId).toBe(member.id);
});

test('accepts a code that is pasted with a space', async () => {
    const email = createUniqueEmail();
    await renderApp();
    await submitEmail(email);
    const code = await receiveCode(email);

    await enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('refuses a malformed address without a request', async () => {
    const { device } = await renderApp();

    await submitEmail('gran@example');

    expect(screen.getByText('Enter an address like me@example.com.')).toBeOnTheScreen();
    expect(device.network.getRequests()).toEqual([]);
});

test('shows an inline error for a wrong code, then accepts the right one', async () => {
    const email = createUniqueEmail();
    await renderApp();
    await submitEmail(email);
    const code = await receiveCode(email);

    await enterCode(createWrongCode(code));
    await screen.findByText('That code is wrong or has expired.');
    await enterCode(code);

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('says that SMTP is down, and sends the code on a retry', async () => {
    const email = createUniqueEmail();
    const acceptMail = rejectMail(email);
    await renderApp();

    await submitEmail(email);
    await screen.findByText("We couldn't send the e-mail. Please try again.");
    acceptMail();
    await pressButton('Send code');

    expect(await screen.findByText(`We sent a code to ${email}`)).toBeOnTheScreen();
});

test('keeps the typed address when the server is unreachable', async () => {
    const { device } = await renderApp();
    device.network.setOnline(false);

    await submitEmail('gran@example.com');

    expect(await screen.findByText("Can't connect, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('gran@example.com');
});

test('does not take the page of a captive portal for a sent code', async () => {
    const { device } = await renderApp();
    device.network.stubResponses('', { status: 200, body: '<html>Hotel Wi-Fi</html>' });

    await submitEmail('gran@example.com');

    expect(await screen.findByText("Can't connect, try again")).toBeOnTheScreen();
});
