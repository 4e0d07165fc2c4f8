@import './fonts.css';
@import '../global.css';

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

:focus-visible {
  outline: 2px solid rgb(var(--focus));
  outline-offset: 2px;
}

/* A field's box shows the focus of its input, and a sheet takes focus only to hold it. */
:is(input, textarea, [tabindex='-1']):focus-visible {
  outline: none;
}

* {
  scrollbar-width: thin;
}

/* A covered screen loses its layout, and a long one would be slow to show again. */
.laid-out-when-near {
  content-visibility: auto;
  contain-intrinsic-height: auto 200px;
}

/* A change inside it leaves the layout of the page around it alone. */
.laid-out-apart > * {
  position: absolute;
  inset: 0;
  contain: size layout;
}

/* react-native-web makes each view a layer of its own, which only overlapping views need. */
.painted-as-one * {
  position: static;
  z-index: auto;
}

.lucide {
  flex-shrink: 0;
  overflow: visible;
}

/* Hidden overflow would make a scroll area of each line of text. */
.cut-short {
  overflow: clip;
}

:where(.cut-short) {
  min-width: 0;
}

.shadow-sm {
  box-shadow: theme('boxShadow.sm');
}

.shadow-lg {
  box-shadow: theme('boxShadow.lg');
}
