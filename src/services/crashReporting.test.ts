import { inspect } from 'node:util';
import { installErrorHandlers, reportError } from './crashReporting';

const error = new TypeError('cannot publish "Sunset\n    at Alfama" for gran@example.com');

function installHandlers() {
    const recordError = jest.fn();
    const previousHandler = jest.fn();
    const enablePromiseRejectionTracker = jest.fn();
    Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
    ErrorUtils.setGlobalHandler(previousHandler);
    installErrorHandlers({ recordError });
    const [rejectionTracker] = enablePromiseRejectionTracker.mock.lastCall;
    return { recordError, previousHandler, rejectionTracker };
}

function expectScrubbedError(receiver: jest.Mock) {
    const [report] = receiver.mock.lastCall;
    expect(report.stack).toMatch(/^TypeError\s+at .*crashReporting\.test\.ts/);
    expect(inspect(report, { showHidden: true })).not.toMatch(/Sunset|Alfama|gran@example/);
}

test('reports an error without the caption and the address in its message', () => {
    const recordError = jest.fn();

    reportError({ recordError }, error);

    expectScrubbedError(recordError);
});

test('reports an uncaught error, scrubbed', () => {
    const { recordError } = installHandlers();

    ErrorUtils.getGlobalHandler()(error, true);

    expectScrubbedError(recordError);
});

test('lets a fatal error crash the app, scrubbed', () => {
    const { previousHandler } = installHandlers();

    ErrorUtils.getGlobalHandler()(error, true);

    expect(previousHandler).toHaveBeenCalledWith(expect.any(Error), true);
    expectScrubbedError(previousHandler);
});

test('reports an unhandled rejection, scrubbed', () => {
    const { recordError, rejectionTracker } = installHandlers();

    rejectionTracker.onUnhandled(1, error);

    expectScrubbedError(recordError);
});
