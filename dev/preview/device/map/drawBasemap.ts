import { geoPath } from 'd3-geo';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json';
import type { MapViewProps } from '@/device/map';
import { WORLD_SIZE, worldProjection, type MapLayout } from './projection';

const PALETTES = {
    light: { water: '#CFE6EF', land: '#F6F6F2', border: '#D3D6DB', grid: '#11182710' },
    dark: { water: '#11252F', land: '#30353C', border: '#4B525B', grid: '#FFFFFF10' },
};

/** The atlas has no detail past this zoom, so a grid makes panning and zooming visible. */
const MIN_GRID_ZOOM = 7;
const MIN_GRID_CELL_SIZE = 48;

interface WorldPaths {
    land: Path2D;
    borders: Path2D;
}

let worldPaths: WorldPaths | undefined;

/** Too slow to repeat per frame: the paths are projected once and drawn through a transform. */
function projectWorld(): WorldPaths {
    const topology = worldAtlas as unknown as Topology<
        Record<'land' | 'countries', GeometryCollection>
    >;
    const { land, countries } = topology.objects;
    const buildPath = geoPath(worldProjection).digits(4);
    return {
        land: new Path2D(buildPath(feature(topology, land)) ?? ''),
        borders: new Path2D(buildPath(mesh(topology, countries, (a, b) => a !== b)) ?? ''),
    };
}

function drawGrid(
    context: CanvasRenderingContext2D,
    { width, height, transform }: MapLayout,
): void {
    const cellSize = MIN_GRID_CELL_SIZE * 2 ** (Math.log2(transform.k) % 1);
    for (let x = transform.x % cellSize; x < width; x += cellSize)
        context.fillRect(x, 0, 1, height);
    for (let y = transform.y % cellSize; y < height; y += cellSize)
        context.fillRect(0, y, width, 1);
}

export function drawBasemap(
    canvas: HTMLCanvasElement,
    layout: MapLayout,
    colorScheme: MapViewProps['colorScheme'],
): void {
    const { width, height, transform } = layout;
    const palette = PALETTES[colorScheme];
    worldPaths ??= projectWorld();

    canvas.width = width * devicePixelRatio;
    canvas.height = height * devicePixelRatio;
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.scale(devicePixelRatio, devicePixelRatio);
    context.fillStyle = palette.water;
    context.fillRect(0, 0, width, height);

    context.fillStyle = palette.land;
    context.strokeStyle = palette.border;
    context.lineWidth = 0.75 / transform.k;
    context.lineJoin = 'bevel';
    const firstCopyX = Math.floor(transform.invertX(0) / WORLD_SIZE) * WORLD_SIZE;
    for (let copyX = firstCopyX; copyX < transform.invertX(width); copyX += WORLD_SIZE) {
        context.save();
        context.transform(transform.k, 0, 0, transform.k, transform.applyX(copyX), transform.y);
        context.fill(worldPaths.land);
        context.stroke(worldPaths.borders);
        context.restore();
    }

    context.fillStyle = palette.grid;
    if (transform.k >= 2 ** MIN_GRID_ZOOM) drawGrid(context, layout);
}
