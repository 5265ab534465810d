import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { playErrorHaptic, playSuccessHaptic } from './haptics';

let visibleToast: ToastShowParams | null = null;

function showToast(type: 'success' | 'error' | 'info', title: string, detail?: string): void {
  const toast: ToastShowParams = {
    type,
    text1: title,
    text2: detail,
    visibilityTime: type === 'error' ? 6000 : 3500,
    onHide: () => {
      if (visibleToast === toast) visibleToast = null;
    },
  };
  visibleToast = toast;
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(detail ? `${title} ${detail}` : title);
}

/** Shows the visible toast again in the topmost `ToastHost`, after its own host has unmounted. */
export function restoreToast(): void {
  if (visibleToast) Toast.show(visibleToast);
}

/** An unmounted host never calls `onHide`, so its toast would otherwise be restored later. */
export function discardToast(): void {
  visibleToast = null;
}

export function showSuccessToast(title: string, detail?: string): void {
  playSuccessHaptic();
  showToast('success', title, detail);
}

export function showErrorToast(title: string): void {
  playErrorHaptic();
  showToast('error', title);
}

export function showInfoToast(title: string, detail?: string): void {
  showToast('info', title, detail);
}
