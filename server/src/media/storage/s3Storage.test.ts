import { afterEach, expect, test, vi } from 'vitest';
import { createS3Client } from './s3Storage';

afterEach(() => vi.unstubAllEnvs());

// Sends no request. The tests against a real store are in test/s3.
test('ignores the AWS settings of the environment', async () => {
    vi.stubEnv('AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED', 'true');
    vi.stubEnv('AWS_EC2_METADATA_DISABLED', 'true');
    vi.stubEnv('AWS_ACCESS_KEY_ID', 'environment-id');
    vi.stubEnv('AWS_SECRET_ACCESS_KEY', 'environment-secret');
    vi.stubEnv('AWS_REGION', 'environment-region');
    vi.stubEnv('AWS_DEFAULTS_MODE', 'mobile');
    const credentials = { accessKeyId: 'explicit-id', secretAccessKey: 'explicit-secret' };

    const { config } = createS3Client({
        endpoint: 'http://127.0.0.1',
        region: 'explicit-region',
        bucket: 'media',
        ...credentials,
    });

    expect(await config.credentials()).toMatchObject(credentials);
    expect(await config.region()).toBe('explicit-region');
    expect(await (config.defaultsMode as () => Promise<string>)()).toBe('standard');
});
