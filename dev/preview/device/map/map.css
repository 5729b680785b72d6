.map-view {
    position: absolute;
    inset: 0;
    isolation: isolate;
    overflow: clip;
    cursor: grab;
    touch-action: none;
    user-select: none;
}

.map-view > canvas {
    width: 100%;
    height: 100%;
}

/* A phone draws a marker as one bitmap of its declared size, so overflow is clipped here too. */
.map-marker {
    all: unset;
    position: absolute;
    display: flex;
    flex-direction: column;
    overflow: clip;
    cursor: pointer;
}
