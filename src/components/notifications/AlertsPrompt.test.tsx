import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { useUpcoming } from '@/hooks/apis/account/useUpcoming';
import { BottomSheet, Text } from '@/shared/components';
import { buildUpcomingItem } from '@test/builders/notifications';
import { createPage, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { createTestServices } from '@test/testServices';
import { pressButton } from '@test/userActions';

import { AlertsPrompt } from './AlertsPrompt';

const PROMPT_TITLE = 'Never miss your turn';

function ScreenWithOpenSheet() {
  const [isOpen, setIsOpen] = useState(true);
  const upcomingItem = useUpcoming().data?.[0];
  return (
    <>
      <BottomSheet visible={isOpen} title="Options" onClose={() => setIsOpen(false)}>
        <Text>{upcomingItem?.title}</Text>
      </BottomSheet>
      <AlertsPrompt />
    </>
  );
}

async function renderPromptBehindSheet() {
  mockApi.get('/me/upcoming', createPage([buildUpcomingItem({ title: 'Court 2' })]));
  const services = createTestServices();
  services.pushGateway.permission.status = 'undetermined';
  await renderScreen(ScreenWithOpenSheet, { services });
  await screen.findByText('Court 2');
}

test('does not open while another sheet is open', async () => {
  await renderPromptBehindSheet();

  expect(screen.queryByText(PROMPT_TITLE, { includeHiddenElements: true })).toBeNull();
});

test('opens once the other sheet has closed', async () => {
  await renderPromptBehindSheet();

  await pressButton('Close');

  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
});
