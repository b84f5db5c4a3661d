@font-face {
    font-family: 'Inter-Regular';
    src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
    font-family: 'Inter-Medium';
    src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
    font-family: 'Inter-SemiBold';
    src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
    font-family: 'Inter-Bold';
    src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
    font-family: 'Inter-ExtraBold';
    src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
    font-family: 'MaterialDesignIcons';
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
    height: 100%;
    color-scheme: light dark;
    background: light-dark(#dfe2ec, #05070b);
}

body {
    height: 100%;
    margin: 0;
    overflow: clip;
    /* Makes the body the containing block of sheets and dialogs, so they stay inside the frame. */
    contain: paint;
}

#root {
    display: flex;
    height: 100%;
}

/* Fields draw their own focus outline. */
input,
textarea {
    outline: none;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
    field-sizing: content;
}

* {
    scrollbar-width: none;
}

@media (min-width: 600px) {
    html {
        display: grid;
        place-items: center;
    }

    body {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border-radius: 32px;
        box-shadow: 0 24px 64px rgb(17 24 39 / 25%);
    }
}
