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

/* The app draws its own focus state around inputs. */
input,
textarea {
  outline: none;
}
