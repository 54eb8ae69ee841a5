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

/* As flex boxes these lay out every day again when one changes: ten times the work at 30 days. */
[data-testid='planner-list'],
[data-testid='planner-list'] > div,
[data-testid='planner-list'] > div > div {
  display: block !important;
}

[data-testid='planner-list'] {
  contain: strict;
  /* The list would otherwise scroll after its top row when an edit moves that row. */
  overflow-anchor: none;
}

/*
 * Each positioned view is a layer to sort in every frame, so in the days and their strip none is.
 * A view that must lie over another has to be listed here.
 */
[data-testid='planner']
  [data-testid^='day-']
  :not(
    [data-testid='row-picture'],
    [data-testid='row-picture'] *,
    [data-testid='swipe'],
    [data-testid='swipe'] > *
  ) {
  position: static;
  z-index: auto;
}

/* Without a GPU, Chromium cuts the wrong end off an upright canvas that is partly covered. */
.maplibregl-canvas {
  transform: rotate(0.001deg);
}

/* Turned, the planner's large map costs 10 ms a frame. Here nothing opaque covers it instead. */
[data-testid='planner-map'] .maplibregl-canvas {
  transform: none;
}

[data-testid='planner-toolbar'] {
  background-color: #fffffffe !important;
}

/* The calendar's arrows are 40 wide. Paper widens their reach on a phone, but not in a browser. */
[data-testid$='-month-container'] {
  width: 44px !important;
  height: 44px !important;
  margin: 4px !important;
}
