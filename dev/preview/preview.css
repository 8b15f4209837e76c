/* A phone-sized column on wide windows. The transform also confines fixed-position sheets. */
html {
  background: var(--surface-muted);
}

body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-width: none;
}

/* react-native-web ignores thumbColor on a checked Switch. */
div:has(+ input[role="switch"]) {
  background-color: var(--on-fill) !important;
}

/* The app draws its own focus state around inputs, and a sheet's backdrop needs none. */
[aria-hidden="true"],
input,
textarea {
  outline: none;
}
