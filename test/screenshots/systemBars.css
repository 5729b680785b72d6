/* A phone's status bar and home indicator: black or white, whichever contrasts with the screen. */
html::before,
html::after {
    content: '';
    position: fixed;
    z-index: 2147483647;
    backdrop-filter: grayscale(1) brightness(0.7) contrast(100) invert(1);
}

html::before {
    inset: 0 9% auto 12%;
    height: env(safe-area-inset-top);
    mask:
        url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 40 14'><text y='13' font-family='Helvetica,Arial,sans-serif' font-size='17' font-weight='bold'>9:41</text></svg>")
            left / auto min(14px, 50%) no-repeat,
        url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 76 14'><path d='M0 9h3v4H0zM5 7h3v6H5zM10 4h3v9h-3zM15 1h3v12h-3zM34 13l-9-8.5a13 13 0 0 1 18 0zM74 5h1.5v4H74z'/><rect x='49' y='1' width='24' height='12' rx='4'/></svg>")
            right / auto min(14px, 50%) no-repeat;
}

html::after {
    inset: auto 33% 8px;
    height: min(5px, env(safe-area-inset-bottom));
    border-radius: 3px;
}
