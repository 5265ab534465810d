import Toast from 'react-native-toast-message';

const ERROR_VISIBILITY_MS = 6_000;

export function showSuccessToast(text: string): void {
  Toast.show({ type: 'success', text1: text });
}

export function showErrorToast(text: string): void {
  Toast.show({ type: 'error', text1: text, visibilityTime: ERROR_VISIBILITY_MS });
}
