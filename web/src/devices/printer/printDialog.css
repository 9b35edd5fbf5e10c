.printout {
  color: black;
  /* A letter of this font is 0.6 em wide, which makes a column of 1.5 mm. */
  font:
    2.5mm / 1.4 IBMPlexMono-Regular,
    monospace;
  text-rendering: geometricPrecision;
  white-space: pre;

  .copy {
    margin-inline: auto;
    /* Not a page margin, in which the browser would print its address and the date. */
    padding-block: 5mm;
    box-decoration-break: clone;
  }

  .copy + .copy {
    break-before: page;
  }

  .line {
    position: relative;
    height: 1.4em;
    break-inside: avoid;
  }

  .bold {
    font-family: IBMPlexMono-Bold, monospace;
  }

  .large {
    font-size: 2em;
  }

  .run {
    position: absolute;
  }

  .wide {
    width: 1.2em;
    text-align: center;
  }

  svg {
    display: block;
    margin-inline: auto;
    shape-rendering: crispEdges;
  }
}

/* Laid out, so that it can be measured, but not seen. */
@media screen {
  .printout {
    position: fixed;
    visibility: hidden;
  }
}

@media print {
  :is(html, body):has(.printout) {
    height: auto !important;
    overflow: visible !important;
    background: white !important;
    color-scheme: light !important;
  }

  body:has(.printout) > :not(.printout) {
    display: none !important;
  }
}
