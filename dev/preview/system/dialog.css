.system-dialog {
    --separator: light-dark(#3c3c4340, #54545899);

    width: 270px;
    padding: 0;
    border: 0;
    border-radius: 14px;
    outline: none;
    color-scheme: var(--color-scheme, light dark);
    background: light-dark(#f5f5f5f2, #252527f2);
    backdrop-filter: blur(20px);
    color: light-dark(#000, #fff);
    font:
        13px/18px -apple-system,
        Roboto,
        Helvetica,
        sans-serif;
    text-align: center;
    overflow-wrap: anywhere;
}

.system-dialog::backdrop {
    background: #0006;
}

.system-dialog h2 {
    margin: 19px 16px 4px;
    font-size: 17px;
    font-weight: 600;
    line-height: 22px;
}

.system-dialog section {
    margin: 0 16px 18px;
    white-space: pre-line;
}

.system-dialog label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 40px;
    font-size: 15px;
}

.system-dialog footer {
    display: flex;
    flex-wrap: wrap;
}

.system-dialog button {
    flex: 1 0 auto;
    min-width: 50%;
    max-width: 100%;
    min-height: 44px;
    padding: 0 12px;
    border: 0;
    background: none;
    box-shadow: -0.5px -0.5px var(--separator);
    color: light-dark(#007aff, #0a84ff);
    font: inherit;
    font-size: 17px;
    cursor: pointer;
}

.system-dialog button:active {
    background: var(--separator);
}

.system-dialog button.default {
    font-weight: 600;
}

.system-dialog button.destructive {
    color: light-dark(#ff3b30, #ff453a);
}
