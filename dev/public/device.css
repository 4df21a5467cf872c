/* The body is the device's screen. It fills a narrow window, and is phone-sized in a wide one. */
html {
  --screen-width: 100vw;
  --screen-height: 100dvh;
  --screen-left: 0px;
  --screen-top: calc((100dvh - var(--screen-height)) / 2);
  --screen-radius: 0px;
  --inset-top: 47px;
  --inset-bottom: 34px;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#e9ece8, #0b0f14);
}

@media (min-width: 900px) {
  html:not(.fills-window) {
    --screen-width: 390px;
    --screen-height: min(844px, 100dvh - 32px);
    --screen-left: calc(50vw - 424px);
    --screen-radius: 36px;
  }
}

@media (max-height: 667px) {
  html {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

body,
.screen-overlay {
  position: fixed;
  top: var(--screen-top);
  left: var(--screen-left);
  width: var(--screen-width);
  height: var(--screen-height);
  margin: 0;
  border-radius: var(--screen-radius);
  /* Makes this the containing block of fixed descendants, such as modals, and clips them. */
  contain: strict;
}

body {
  background: Canvas;
  box-shadow: 0 0 0 8px light-dark(#1c1f24, #3a4048);
}

#root {
  display: flex;
  height: 100%;
}

/* Safe-area insets are measured from an element padded with env(), which a page cannot set. */
body > [style*='safe-area-inset-top'] {
  padding-top: calc(var(--screen-top) + var(--inset-top)) !important;
  padding-bottom: calc(var(--screen-top) + var(--inset-bottom)) !important;
}

/* A phone has overlay scroll bars, and draws no focus ring around a text field. */
body * {
  scrollbar-width: none;
}

body :is(input, textarea) {
  min-width: 0;
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
body div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}

/* A Lottie canvas that mounts on a hidden screen keeps the default size, 300 by 150 pixels. */
body canvas {
  object-fit: cover;
}

@font-face {
  font-family: 'Preview Sans';
  font-weight: 400;
  src: url('/vendor/IBMPlexSans_400Regular.ttf');
}

@font-face {
  font-family: 'Preview Sans';
  font-weight: 600;
  src: url('/vendor/IBMPlexSans_600SemiBold.ttf');
}
