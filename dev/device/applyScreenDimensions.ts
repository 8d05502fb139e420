/** Makes `Dimensions` report `screenElement`. react-native-web reads it from `visualViewport`. */
export function applyScreenDimensions(screenElement: HTMLElement): void {
  Object.defineProperties(window.visualViewport, {
    width: { get: () => screenElement.clientWidth },
    height: { get: () => screenElement.clientHeight },
    scale: { value: 1 },
  });
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
