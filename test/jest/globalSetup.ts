import { fork } from 'node:child_process';

/** Starts the fake API in a process of its own, which stops when Jest exits. */
export default async function startApiProcess() {
    const apiProcess = fork('test/jest/apiProcess.ts', { execArgv: ['--import', 'tsx'] });
    const environment = await new Promise((resolve, reject) => {
        apiProcess.once('message', resolve);
        apiProcess.once('exit', (code) => reject(new Error(`fake API exited with code ${code}`)));
    });
    Object.assign(process.env, environment);
    apiProcess.unref();
    apiProcess.channel?.unref();
}
