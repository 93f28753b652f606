import { notifications } from '@mantine/notifications';

const CLOSE_BUTTON_PROPS = { 'aria-label': 'Dismiss' };

export function showSuccessNotification(message: string): void {
  notifications.show({
    message,
    role: 'status',
    withBorder: true,
    closeButtonProps: CLOSE_BUTTON_PROPS,
  });
}

export function showErrorNotification(message: string, title?: string): void {
  notifications.show({
    title,
    message,
    color: 'red',
    autoClose: false,
    withBorder: true,
    closeButtonProps: CLOSE_BUTTON_PROPS,
  });
}
