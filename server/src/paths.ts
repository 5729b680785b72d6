import { fileURLToPath } from 'node:url';

/** The relative URL is the same from this file in `src/` and from the bundle in `dist/`. */
export const CITY_INDEX_PATH = fileURLToPath(new URL('../dist/cities.bin', import.meta.url));
