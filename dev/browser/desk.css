@import '../../web/src/fonts.css';

:root {
  --phone-width: 390px;
  --phone-height: min(800px, 100vh - 100px);
  color-scheme: dark;
}

:root[data-as='tablet'] {
  --phone-width: 820px;
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  padding: 0 32px;
  background: #0b1120;
  color: #f1f5f9;
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
}

.phone {
  flex: none;
  align-self: center;
  padding-top: 26px;
  overflow: hidden;
  border: solid #000;
  border-width: 10px 10px 22px;
  border-radius: 44px 44px 22px 22px;
  outline: 2px solid #334155;
  background: radial-gradient(circle at 50% 14px, #000 6px, #5b5eea 7px);

  iframe {
    display: block;
    width: var(--phone-width);
    height: var(--phone-height);
    border: 0;
  }
}

#panels {
  display: grid;
  flex: 0 1 860px;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  align-content: start;
  gap: 0 16px;
  padding: 20px 0;
  overflow-y: auto;
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 16px;
  background: #1e293b;
  overflow-wrap: anywhere;

  h2 {
    margin: 0;
    color: #a5b4fc;
    font:
      11px Inter-Bold,
      sans-serif;
    letter-spacing: 1px;
    text-transform: uppercase;
  }

  p,
  small,
  output {
    margin: 0;
    color: #b6c2d2;
  }

  small {
    display: block;
  }

  ul {
    display: grid;
    gap: 8px;
    max-height: 260px;
    margin: 0;
    padding: 0;
    overflow-y: auto;
    list-style: none;
  }

  pre {
    margin: 0;
    font:
      12px IBMPlexMono-Regular,
      monospace;
    white-space: pre-wrap;
  }

  label,
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
  }

  .pairs {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
  }

  button,
  select,
  input:not([type]) {
    padding: 9px 12px;
    border: 0;
    border-radius: 10px;
    background: #334155;
    font: inherit;
  }

  input:not([type]) {
    flex: 1;
    min-width: 0;
    background: #0f172a;
  }

  button:enabled {
    cursor: pointer;

    &:hover {
      background: #475569;
    }
  }
}

.pull-tab {
  display: none;
}

/* As the desk, or in a phone-sized window, the app fills the page, and a tab in its gutter pulls the panels over. */
:root.filled {
  --phone-width: 100vw;
  --phone-height: 100dvh;

  body {
    padding: 0;
  }

  .phone {
    padding: 0;
    border: 0;
    border-radius: 0;
    outline: 0;
  }

  #panels {
    position: fixed;
    inset: 0;
    padding: 16px 24px 16px 16px;
    background: #0b1120;
  }

  .pull-tab {
    position: fixed;
    top: 40%;
    right: 0;
    z-index: 1;
    display: block;
    padding: 18px 0;
    border-radius: 8px 0 0 8px;
    background: #fbbf24;
    color: #0f172a;
    font:
      10px/15px Inter-Bold,
      sans-serif;
    writing-mode: vertical-rl;

    input {
      position: absolute;
      inset: 0;
      width: 100%;
      height: 100%;
      margin: 0;
      opacity: 0;
    }

    &:not(:has(:checked)) + #panels {
      display: none;
    }
  }
}
