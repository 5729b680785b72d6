/* A phone has overlay scroll indicators, and no focus ring around text inputs. */
* {
    scrollbar-width: none;
}

input[dir],
textarea {
    outline: none;
}

body {
    -webkit-font-smoothing: antialiased;
}
