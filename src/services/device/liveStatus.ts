import { Platform } from 'react-native';

import type { LiveStatus } from '../types';
import { createQueueActivity } from './liveActivity';
import { createQueueNotification } from './ongoingNotification';

export function createDeviceLiveStatus(): LiveStatus {
  return Platform.OS === 'ios' ? createQueueActivity() : createQueueNotification();
}
