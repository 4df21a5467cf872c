#developer-tools {
  --surface: light-dark(#ffffff, #171c23);
  --control: light-dark(#f1f3f0, #28303a);
  --border: light-dark(#d5dad3, #3b4552);
  --muted: light-dark(#565e55, #a9b2bd);
  color: light-dark(#161a15, #f2f5f8);
  font:
    13px/1.4 'Preview Sans',
    sans-serif;
}

:where(#developer-tools) {
  :where(button, input, select, .file-button) {
    box-sizing: border-box;
    min-height: 30px;
    padding: 5px 10px;
    border: 1px solid var(--border);
    border-radius: 7px;
    background: var(--control);
    color: inherit;
    font: inherit;
  }

  :where(button, summary, .file-button) {
    cursor: pointer;
  }

  :where(button:hover, .file-button:hover, .file-button:focus-within) {
    border-color: var(--muted);
  }

  :where(button:active, button:disabled) {
    opacity: 0.5;
  }

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 6px;
    padding: 10px 16px;
    background: var(--surface);
  }
}

.file-button {
  position: relative;

  input {
    position: absolute;
    width: 1px;
    opacity: 0;
    pointer-events: none;
  }
}

.developer-panel {
  position: fixed;
  inset: 0 0 0 auto;
  width: min(426px, 100vw);
  overflow-y: auto;
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--border);

  header {
    position: sticky;
    top: 0;
    z-index: 1;
  }

  h2 {
    flex: 1;
    margin: 0;
    font-size: 15px;
  }

  summary {
    padding: 10px 16px;
    border-top: 1px solid var(--border);
    font-weight: 600;
  }

  details > .controls {
    padding: 0 16px 14px;
  }

  p,
  hr {
    width: 100%;
    margin: 0;
    border: 0;
    color: var(--muted);
  }
}

@media (min-width: 900px) {
  html:not(.fills-window) .developer-panel {
    inset: var(--screen-top) auto var(--screen-top) 50vw;
    border-radius: 14px;
  }
}

@media (max-width: 899px) {
  .wide-only {
    display: none;
  }
}

.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.field,
.library-summary {
  display: flex;
  width: 100%;
  align-items: center;
  justify-content: space-between;
  gap: 8px;

  input {
    flex: 1;
  }

  select {
    width: 170px;
  }

  img {
    height: 72px;
    max-width: 72px;
    border: 1px solid var(--border);
    border-radius: 4px;
    object-fit: cover;
  }
}

.item-list {
  width: 100%;
  overflow-wrap: anywhere;

  h3 {
    margin: 4px 0;
    font-size: inherit;
  }

  ul {
    display: grid;
    gap: 4px;
    margin: 0;
    padding: 0;
    list-style: none;
  }

  button {
    width: 100%;
    text-align: left;
  }
}
