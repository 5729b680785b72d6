/* A phone has overlay scroll indicators, and no focus ring around text inputs. */
* {
    scrollbar-width: none;
}

input[dir],
textarea {
    outline: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
    field-sizing: content;
}

body {
    -webkit-font-smoothing: antialiased;
}

/*
 * A phone pages by the height of the scroll view. react-native-web snaps to the children of the
 * content view, which in a FlashList are one container for all cells, and the footer.
 */
[data-testid='feed-pager'] > * {
    > *,
    > * > * > [style*='position: absolute'] {
        scroll-snap-align: start;
        scroll-snap-stop: always;
    }

    /* Before the cells render, the browser would snap to the footer and then follow it down. */
    &:not(:has(> * > * > [style*='position: absolute'])) > * {
        scroll-snap-align: none;
    }
}
