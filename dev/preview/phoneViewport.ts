/** react-native-web reads `Dimensions` from visualViewport, and the app's window is the phone frame. */
export function reportElementAsViewport(element: HTMLElement): void {
  Object.defineProperties(window.visualViewport, {
    width: { get: () => element.clientWidth },
    height: { get: () => element.clientHeight },
    scale: { value: 1 },
  });
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
