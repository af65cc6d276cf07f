import { notifications } from '@mantine/notifications';

export function showSuccessToast(message: string): void {
  notifications.show({ message, color: 'green', role: 'status' });
}

/** Stays until it is dismissed, because the reader may have turned to a patient. */
export function showErrorToast(message: string): void {
  notifications.show({ id: message, message, color: 'red', autoClose: false });
}
