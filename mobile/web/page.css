@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

/* Paper's own icons. Browsers fetch a font only once a page shows it. */
@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  background: #000;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

noscript {
  color: #fff;
}

/* The planner's sheet reaches below the window, and focus must not scroll the page down to it. */
[data-testid='planner'],
[data-testid='sheet-host'] > * {
  overflow: clip !important;
}
