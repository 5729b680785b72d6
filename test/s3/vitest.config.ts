import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['test/s3/*.test.ts'],
        testTimeout: 60_000,
        hookTimeout: 60_000,
        // The SDK is pinned to a release that supports Node 20.
        env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' },
    },
});
