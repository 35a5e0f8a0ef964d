html,
body {
  height: 100%;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  /* No pull to refresh. */
  overscroll-behavior: none;
  background: #fff;
  font-family: Roboto-Regular, sans-serif;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}
/* No double-tap zoom. Pinch zoom stays. */
:where(*) {
  touch-action: manipulation;
}
#root {
  position: relative;
  display: flex;
  height: 100%;
}
/* js/device/window reads this padding, and hears of a change when its transition ends. */
#safe-area {
  position: fixed;
  top: 0;
  visibility: hidden;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom) env(safe-area-inset-left);
  transition: padding 50ms;
}
/* Two tones, so that the ring shows on white and on teal. */
:focus-visible {
  outline: 3px solid #1c1b1f;
  outline-offset: 1px;
  box-shadow: 0 0 0 6px #fff !important;
}
[tabindex='-1']:focus-visible {
  outline: none;
  box-shadow: none !important;
}
/* The defaults of js/device/plain, as React Native has them. Any style overrides these. */
:where(.box, .text) {
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
}
:where(.box) {
  display: flex;
  flex: 0 0 auto;
  flex-direction: column;
  align-content: flex-start;
  align-items: stretch;
}
:where(.scroller) {
  position: relative;
  flex: 1 1 auto;
  overflow: hidden auto;
  /* A layer of its own, which scrolls without a repaint. */
  transform: translateZ(0);
}
:where(.text) {
  white-space: pre-wrap;
  overflow-wrap: break-word;
  text-align: start;
}
:where(.one-line, .few-lines) {
  max-width: 100%;
  overflow: clip;
  text-overflow: ellipsis;
}
:where(.one-line) {
  white-space: nowrap;
}
:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}
[data-icon] {
  display: inline-block;
  flex: none;
  width: 1em;
  height: 1em;
  font-family: Icons;
  line-height: 1;
  pointer-events: none;
}
/* Forced colours drop every fill and shadow, so what those alone showed is drawn in the system's colours. */
@media (forced-colors: active) {
  [role='radio'][aria-checked='true'] {
    forced-color-adjust: none;
    background: Highlight !important;
  }
  [role='radio'][aria-checked='true'] * {
    color: HighlightText !important;
  }
  [data-testid='scrim'] {
    forced-color-adjust: none;
    background: rgb(128 128 128 / 70%) !important;
  }
  [data-testid='message'] {
    outline: 1px solid;
  }
  [role='switch'] > :last-child {
    outline: 2px solid ButtonText;
  }
  [role='switch'] > :last-child > * {
    background: ButtonText !important;
  }
  [role='switch'][aria-checked='true'] > :last-child {
    background: Highlight !important;
  }
  [role='switch'][aria-checked='true'] > :last-child > * {
    background: HighlightText !important;
  }
  /* A chart keeps its own colours, as a picture does. */
  [role='img']:not([data-icon]) {
    forced-color-adjust: none;
    background: #fff;
  }
}
