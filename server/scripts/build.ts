import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { compileCityIndex } from './cityIndex/compileCityIndex';

await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: ['src/main.ts'],
    outdir: 'dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // The contract is TypeScript source, so it is the one dependency that must be bundled.
    external: Object.keys(manifest.dependencies).filter((name) => name !== '@pinfolk/contract'),
    logLevel: 'info',
});
await compileCityIndex();
