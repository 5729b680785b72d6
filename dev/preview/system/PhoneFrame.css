.phone-frame {
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: center;
    gap: 56px;
    background: linear-gradient(160deg, #083344, #020617);
    color: #cbd5e1;
    font:
        15px/1.5 system-ui,
        sans-serif;
}

.phone-frame iframe {
    width: 393px;
    height: min(852px, 100vh - 48px);
    border: 8px solid #27272a;
    border-radius: 32px;
    background: #000;
    box-shadow: 0 24px 80px #0009;
}

.phone-frame aside {
    width: 280px;
}

.phone-frame :is(h1, h2) {
    margin: 24px 0 4px;
    color: #fff;
}

.phone-frame h2 {
    font-size: inherit;
}

.phone-frame p {
    margin: 0;
}

@media (max-width: 800px) {
    .phone-frame aside {
        display: none;
    }
}
