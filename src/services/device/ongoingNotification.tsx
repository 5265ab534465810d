import { Column, Text } from '@expo/ui/jetpack-compose';
import { createURL } from 'expo-linking';
import { createCustomNotification, type CustomNotificationEnvironment } from 'expo-widgets';

import { darkColors, lightColors } from '@/constants/colors';
import { formatPhoneTime } from '@/shared/helpers/duration';
import { joinDetails } from '@/shared/helpers/text';

import type { LiveStatus } from '../types';

// A layout runs in a separate runtime, where it can read only its props.
type LayoutProps = { title: string; text: string; textColors: { light: string; dark: string } };

function QueueNotificationLayout(props: LayoutProps, environment: CustomNotificationEnvironment) {
  'widget';
  const color = props.textColors[environment.colorScheme];
  return {
    collapsed: (
      <Column>
        <Text color={color} maxLines={1} style={{ fontSize: 16, fontWeight: 'bold' }}>
          {props.title}
        </Text>
        <Text color={color} maxLines={1} style={{ fontSize: 13 }}>
          {props.text}
        </Text>
      </Column>
    ),
  };
}

/** The Android ongoing notification. Its layout has no timer, so it states the expected time. */
export function createQueueNotification(): LiveStatus {
  const factory = createCustomNotification('QueueNotification', QueueNotificationLayout);
  const textColors = { light: lightColors.text, dark: darkColors.text };
  return {
    async show({ headline: title, detail, path, turnAt, staleAt }) {
      const text = joinDetails(turnAt !== null && `On at about ${formatPhoneTime(turnAt)}`, detail);
      const timeoutAfter = Math.max(1, staleAt - Date.now());
      await factory.post(
        { title, text, textColors },
        { id: 'queue', title, text, timeoutAfter, ongoing: true, url: createURL(path) },
      );
    },
    hide: () => factory.cancelAll(),
  };
}
