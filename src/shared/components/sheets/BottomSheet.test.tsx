import { act, screen, within } from '@testing-library/react-native';
import { useState } from 'react';

import { showErrorToast } from '@/shared/helpers/toast';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { Button } from '../controls/Button';
import { BottomSheet } from './BottomSheet';

function SheetScreen() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <BottomSheet visible={isOpen} title="Options" onClose={() => setIsOpen(false)} />
    </>
  );
}

async function renderSheetWithToast() {
  await renderScreen(SheetScreen);
  await pressButton('Open');
  await act(() => showErrorToast('Not saved'));
}

test('shows a toast inside the open sheet', async () => {
  await renderSheetWithToast();

  expect(within(screen.getByLabelText('Options')).getByText('Not saved')).toBeOnTheScreen();
});

test('keeps the toast after the sheet closes', async () => {
  await renderSheetWithToast();

  await pressButton('Close');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
});
