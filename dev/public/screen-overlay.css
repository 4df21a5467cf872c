/* What the operating system would draw over the app. */
.screen-overlay {
  pointer-events: none;

  button:enabled {
    pointer-events: auto;
  }
}

.status-bar {
  position: relative;
  display: grid;
  height: var(--inset-top);
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  padding: 0 32px;
  font-size: 15px;
  font-weight: 600;
}

.panel-handle {
  width: 88px;
  height: min(28px, var(--inset-top));
  min-height: 0;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: #000000;
  color: #b8bcc2;
  font-size: 11px;
}

.battery {
  width: 24px;
  height: 12px;
  justify-self: end;
  border-radius: 4px;
  background: currentColor;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: currentColor;
}

.call-banner {
  position: absolute;
  top: var(--inset-top);
  left: 50%;
  display: grid;
  width: min(100% - 16px, 420px);
  padding: 10px 14px;
  border-radius: 16px;
  box-shadow: 0 6px 20px #00000040;
  opacity: 1;
  overflow-wrap: anywhere;
  text-align: left;
  translate: -50% 0;
  animation: show-banner 5s;
}

@keyframes show-banner {
  0%,
  100% {
    translate: -50% -200px;
  }

  5%,
  95% {
    translate: -50% 0;
  }
}

.photo-picker {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template-rows: auto 1fr;
  padding-top: var(--inset-top);
  background: var(--surface);
  pointer-events: auto;
}

.photo-grid {
  display: grid;
  grid-auto-rows: 160px;
  grid-template-columns: repeat(auto-fill, minmax(100px, 1fr));
  gap: 2px;
  overflow-y: auto;
  background: var(--border);

  label {
    position: relative;
  }

  img {
    width: 100%;
    height: 100%;
    object-fit: cover;
    object-position: top;
  }

  input {
    position: absolute;
    right: 4px;
    bottom: 0;
    width: 22px;
  }
}
