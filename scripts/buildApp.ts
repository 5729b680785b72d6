import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_000_000;
const UNSHIPPED_SOURCE_PATTERN =
    /^\/?(dev|test|server)\/|^\/?src\/.*\.test\.tsx?$|node_modules\/react-native-web\//;
const EXPECTED_FONTS = [
    'Inter-Bold.ttf',
    'Inter-Regular.ttf',
    'Inter-SemiBold.ttf',
    'Ionicons.ttf',
];

interface ExportMetadata {
    fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readJson<T>(path: string): T {
    return JSON.parse(readFileSync(path, 'utf8'));
}

function checkBundle(bundlePath: string): void {
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    const byteCount = statSync(bundlePath).size;
    console.log(`${bundlePath}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);

    // If the form of the paths changed, UNSHIPPED_SOURCE_PATTERN would match nothing.
    assert(sources.includes('/src/App.tsx'), 'the source map does not list /src/App.tsx');
    const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
    assert(unshippedSources.length === 0, `the bundle contains ${unshippedSources.join(', ')}`);

    const fonts = sources.filter((source) => /\.[ot]tf$/.test(source));
    assert.deepEqual(fonts.map((font) => basename(font)).sort(), EXPECTED_FONTS);

    assert(byteCount <= MAX_BUNDLE_BYTES, `byteCount (${byteCount}) exceeds ${MAX_BUNDLE_BYTES}`);
}

console.log('Exporting the iOS and Android bundles');
// The native build embeds the configuration; the bundles are the same for every API_URL.
runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    API_URL: 'https://api.example.com',
});

const { fileMetadata } = readJson<ExportMetadata>(join(OUTPUT_DIRECTORY, 'metadata.json'));
checkBundle(join(OUTPUT_DIRECTORY, fileMetadata.ios.bundle));
checkBundle(join(OUTPUT_DIRECTORY, fileMetadata.android.bundle));
