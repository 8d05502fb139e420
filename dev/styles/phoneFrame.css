@media (min-width: 820px) {
  body {
    --screen-height: min(844px, 100dvh - 56px);
    --screen-margin: calc((100dvh - var(--screen-height)) / 2);

    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: linear-gradient(135deg, #e9e2f8, #dfeafa) #e4e6f9;
  }

  #screen {
    flex: none;
    width: 390px;
    height: var(--screen-height);
    border-radius: 52px;
    /* Without a layer of its own, Chromium's software compositor leaves the corners unpainted. */
    will-change: opacity;
    box-shadow:
      0 0 0 10px #14122b,
      0 0 0 12px #56537a,
      0 30px 70px #1d1a4959;
  }

  /*
   * A page cannot set env(safe-area-inset-*), so this overrides the element through which
   * SafeAreaProvider reads it. The provider subtracts its distance from the window's edge.
   */
  body > div[style*='safe-area-inset'] {
    padding-top: calc(var(--screen-margin) + 54px) !important;
    padding-bottom: calc(var(--screen-margin) + 30px) !important;
  }
}

.status-bar,
.camera-cutout,
.home-indicator {
  position: absolute;
  inset-inline: 0;
  margin-inline: auto;
  pointer-events: none;
}

.status-bar,
.home-indicator {
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  top: 0;
  height: 54px;
  mask: url('#status-bar-shapes');
  font:
    16px Inter-SemiBold,
    sans-serif;
}

.camera-cutout {
  top: 11px;
  width: 112px;
  height: 32px;
  border-radius: 16px;
  background: #000;
}

.home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  border-radius: 3px;
}
