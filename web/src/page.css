@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* As the phone's launch screen, until the app is drawn. */
body {
  background: #5b5eea;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #94a3b880 transparent;
}

/* On a phone a long word gives way to its neighbours, where a browser would push them out. */
:where([dir='auto']) {
  min-width: 0;
}

/* A covered screen keeps its size, as on a phone. At no height, FlashList would draw every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone does not draw what is covered. A browser would go on styling, placing and painting it. */
.out-of-sight {
  content-visibility: hidden;
}
