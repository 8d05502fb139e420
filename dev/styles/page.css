@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

:root {
  --text: light-dark(#1d1a49, #f4f3fc);
  --text-secondary: light-dark(#615f88, #b3b0d4);
  --surface: light-dark(#fff, #2a2753);
  --surface-muted: light-dark(#f1f0f9, #363263);
  --accent: light-dark(#0e66ba, #7cc0ff);
  --accent-subtle: light-dark(#e4f1fd, #22356a);
}

* {
  box-sizing: border-box;
}

body {
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  font:
    14px Inter-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

#screen {
  position: relative;
  height: 100%;
  overflow: clip;
  background: #f7f6fb;
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  isolation: isolate;
}

/* The launch screen. */
#app:empty {
  background: url('../favicon.svg') center / 88px no-repeat;
}

/* A phone draws no focus ring around a text field. */
#app :is(input, textarea) {
  outline: none;
}

/* Gives react-native-web's Switch (a track, a thumb and an input) the look that it has on iOS. */
#app div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    top: 2px;
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: #fff !important;
  }

  &:has(:checked) > :nth-child(2) {
    left: 22px;
  }

  > input {
    display: none;
  }
}

:where(#system-ui, .system-dialog, .control-panel) :where(button, input, select) {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.startup-error {
  margin: auto;
  padding: 24px;
  color: var(--text);
}
