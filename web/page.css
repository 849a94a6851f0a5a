@import '@fontsource-variable/inter/wght.css';

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
  background: light-dark(#f5f4f0, #0f1115);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* Screens scroll themselves, and a pull must not reload the page in the middle of a rush. */
body {
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
  flex-direction: column;
}

:focus-visible {
  outline: 3px solid light-dark(#1746c8, #8fb4ff);
  outline-offset: 2px;
}

/* The box around a text field shows its focus. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

.spoken {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

/* The browser's own time and date inputs, inside our box. */
input.when {
  flex: 1;
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 0;
  border: 0;
  outline: none;
  background: none;
  font:
    1rem 'Inter Variable',
    system-ui,
    sans-serif;
}

.map {
  flex: 1;
}

.map .maplibregl-ctrl-group button {
  width: 48px;
  height: 48px;
}
