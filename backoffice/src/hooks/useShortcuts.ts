import { useHotkeys, useLocalStorage, type HotkeyItem } from '@mantine/hooks';

/** WCAG 2.1.4 requires a way to turn single-key shortcuts off. */
export function useShortcutSetting(): [boolean, (isEnabled: boolean) => void] {
  const [isEnabled, setIsEnabled] = useLocalStorage({
    key: 'sorrel.shortcutsEnabled',
    defaultValue: true,
  });
  return [isEnabled, setIsEnabled];
}

/** Binds single keys, which are inactive in text fields and in dialogs. */
export function useShortcuts(handlersByKey: Record<string, () => void>): void {
  const [isEnabled] = useShortcutSetting();
  const hotkeys = Object.entries(handlersByKey).map(
    ([key, handler]): HotkeyItem => [
      key,
      event => {
        if (!document.querySelector('[aria-modal="true"]')) {
          event.preventDefault();
          handler();
        }
      },
      { preventDefault: false },
    ],
  );
  useHotkeys(isEnabled ? hotkeys : []);
}
