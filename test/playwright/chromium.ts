import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
    const path =
        process.env.CHROMIUM_PATH ||
        COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
    if (!path)
        throw new Error(`CHROMIUM_PATH is not set, and PATH has none of: ${COMMANDS.join(', ')}`);
    return path;
}
