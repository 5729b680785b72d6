import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './userActions';
import { testApi } from './testApi';

export async function submitEmail(text: string) {
    fireEvent.changeText(await screen.findByLabelText('E-mail address'), text);
    await pressButton('Send code');
}

export async function enterCode(text: string) {
    fireEvent.changeText(await screen.findByLabelText('Sign-in code'), text);
}

/** Waits until the app asks for the code, and returns the one that was mailed to `email`. */
export async function receiveCode(email: string) {
    await screen.findByLabelText('Sign-in code');
    return testApi.readSignInCode(email);
}

export async function completeSignIn(email: string) {
    await submitEmail(email);
    await enterCode(await receiveCode(email));
}

export async function completeProfileSetup(displayName: string) {
    fireEvent.changeText(await screen.findByLabelText('Your name'), displayName);
    await pressButton('Continue');
}
