import { screen } from '@testing-library/react-native';

import { Button } from '@/shared/components';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { useAddToCalendar } from './useAddToCalendar';

const event = {
  title: 'Court 2',
  start: '2027-06-04T17:30:00-05:00',
  end: '2027-06-04T19:00:00-05:00',
  location: 'Riverside Pickleball',
};

function CalendarButton() {
  const addToCalendar = useAddToCalendar();
  return <Button label="Add" onPress={() => addToCalendar(event)} />;
}

test('adds the event and confirms it', async () => {
  const { services } = await renderScreen(CalendarButton);

  await pressButton('Add');

  expect(await screen.findByText('Added to your calendar')).toBeOnTheScreen();
  expect(services.calendar.events).toEqual([event]);
});

test('says so when the calendar cannot be opened', async () => {
  const { services } = await renderScreen(CalendarButton);
  jest.spyOn(services.calendar, 'addEvent').mockRejectedValue(new Error('no calendar app'));

  await pressButton('Add');

  expect(await screen.findByText("Couldn't open your calendar")).toBeOnTheScreen();
});
