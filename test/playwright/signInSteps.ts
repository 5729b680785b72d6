import type { RunningApi } from '../support/factories';
import type { Phone } from './phone';

export async function submitEmail(phone: Phone, text: string) {
    await phone.page.getByLabel('E-mail address').fill(text);
    await phone.pressButton('Send code');
}

export async function completeSignIn(phone: Phone, api: RunningApi, email: string) {
    await submitEmail(phone, email);
    const codeInput = phone.page.getByLabel('Sign-in code');
    await codeInput.waitFor();
    await codeInput.fill(await api.readSignInCode(email));
}

export async function completeProfileSetup(phone: Phone, displayName: string) {
    await phone.page.getByLabel('Your name').fill(displayName);
    await phone.pressButton('Continue');
}
