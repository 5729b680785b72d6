import type { ReactElement } from 'react';
import './PhoneFrame.css';

/** Loads the preview again in an iframe, so that the app measures a window of a phone's size. */
export function PhoneFrame(): ReactElement {
    return (
        <main className="phone-frame">
            <iframe title="Pinfolk" src={location.href} allow="autoplay; clipboard-write" />
            <aside>
                <h1>Pinfolk preview</h1>
                <p>The phone app, with stand-ins for the camera, the map and system dialogs.</p>
                <h2>Sign in</h2>
                <p>The terminal prints each code, and a signed-in link per demo member.</p>
                <h2>Scan a code</h2>
                <p>On Scan QR, paste or drop an image of a QR code, or an invite link.</p>
                <h2>Use two members</h2>
                <p>Open the second member’s link in a private window.</p>
            </aside>
        </main>
    );
}
