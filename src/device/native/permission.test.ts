import { createPermission } from './permission';

function createPermissionWith(response: { granted: boolean; canAskAgain: boolean }) {
    const getResponse = async () => response;
    return createPermission(getResponse, getResponse);
}

test.each([
    { granted: true, canAskAgain: true, expectedStatus: 'granted' },
    { granted: false, canAskAgain: true, expectedStatus: 'undetermined' },
    { granted: false, canAskAgain: false, expectedStatus: 'denied' },
])('reads granted $granted, canAskAgain $canAskAgain as $expectedStatus', async (response) => {
    expect(await createPermissionWith(response).getStatus()).toBe(response.expectedStatus);
});

test('resolves a refused request as denied, even if Android would prompt again', async () => {
    const permission = createPermissionWith({ granted: false, canAskAgain: true });

    expect(await permission.request()).toBe('denied');
});
