import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { playErrorHaptic, playSuccessHaptic } from './haptics';

function showToast(type: 'success' | 'error' | 'info', title: string, detail?: string): void {
  Toast.show({ type, text1: title, text2: detail, visibilityTime: type === 'error' ? 6000 : 3500 });
  AccessibilityInfo.announceForAccessibility(detail ? `${title} ${detail}` : title);
}

export function showSuccessToast(title: string, detail?: string): void {
  playSuccessHaptic();
  showToast('success', title, detail);
}

export function showErrorToast(title: string, detail?: string): void {
  playErrorHaptic();
  showToast('error', title, detail);
}

export function showInfoToast(title: string, detail?: string): void {
  showToast('info', title, detail);
}
