import { screen, userEvent } from '@testing-library/react-native';

import { ALL_FEATURES } from '@test/builders/clubs';
import { mockStaffClub, requireConfirmation } from '@test/builders/console';
import { mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton, waitForRequestBodies } from '@test/userActions';

import { FeaturesScreen } from './FeaturesScreen';
import { HoursScreen } from './HoursScreen';
import { LimitsScreen } from './LimitsScreen';
import { PricesScreen } from './PricesScreen';

const params = { clubId: 'club-1' };

async function saveSettings() {
  await pressButton('Save');
  return (await waitForRequestBodies('PATCH', '/clubs/club-1'))[0];
}

beforeEach(() => mockApi.patch('/clubs/club-1', mockStaffClub()));

describe('prices', () => {
  test('saves typed prices in minor units', async () => {
    await renderScreen(PricesScreen, { params });
    await fillField('Standard price', '12,50');
    await pressButton('Add a peak price');
    await fillField('Peak price 1', '14.5');

    expect(await saveSettings()).toEqual({
      slotPrice: 1250,
      priceRules: [
        { weekdays: [1, 2, 3, 4, 5], startTime: '17:00', endTime: '20:00', price: 1450 },
      ],
    });
  });

  test('requires an amount for a peak price', async () => {
    await renderScreen(PricesScreen, { params });
    await pressButton('Add a peak price');

    await pressButton('Save');

    expect(await screen.findByText('Enter an amount like 12.50.')).toBeOnTheScreen();
  });

  test('removes a peak price', async () => {
    mockStaffClub({
      priceRules: [{ weekdays: [6], startTime: '09:00', endTime: '12:00', price: 1400 }],
    });
    await renderScreen(PricesScreen, { params });

    await pressButton('Remove');

    expect(await saveSettings()).toEqual({ slotPrice: 1000, priceRules: [] });
  });
});

describe('booking limits', () => {
  test('saves the limits as numbers', async () => {
    await renderScreen(LimitsScreen, { params });

    await fillField('Free cancellation', ' 48 ');

    expect(await saveSettings()).toEqual({
      bookingWindowDays: 14,
      maxActiveBookings: 4,
      cancelHours: 48,
    });
  });

  test('keeps the input after a failed save', async () => {
    mockApi.patch('/clubs/club-1', replyWithError(503, 'unavailable'));
    await renderScreen(LimitsScreen, { params });
    await fillField('Booking window', '30');

    await pressButton('Save');

    expect(await screen.findByText(/having trouble right now/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Booking window')).toHaveDisplayValue('30');
  });
});

describe('features and rewards', () => {
  test('switches the queue off with open play', async () => {
    await renderScreen(FeaturesScreen, { params });

    await userEvent.press(await screen.findByRole('switch', { name: 'Open play' }));

    expect(await saveSettings()).toMatchObject({
      features: { ...ALL_FEATURES, openPlay: false, queue: false },
    });
  });

  test('updates the percentage given back while staff type', async () => {
    await renderScreen(FeaturesScreen, { params });
    await screen.findByText('You give back 5%');

    await fillField('Points to redeem', '30');

    expect(screen.getByText('You give back 3.33%')).toBeOnTheScreen();
  });

  test("uses the currency's exponent for the percentage given back", async () => {
    mockStaffClub({ currency: 'JPY', rewardRule: { pointsPerUnit: 2, redeemRate: 1 } });
    await renderScreen(FeaturesScreen, { params });

    expect(await screen.findByText('You give back 2%')).toBeOnTheScreen();
  });
});

describe('opening hours', () => {
  test('confirms the same hours that it previewed', async () => {
    mockApi.put('/clubs/club-1/opening-hours', requireConfirmation);
    await renderScreen(HoursScreen, { params });
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Thursday' }));
    await pressButton('Save');

    await pressButton('Change hours');

    await screen.findByText('Opening hours saved');
    const openingHours = [1, 2, 3, 5, 6, 0].map((weekday) => ({
      weekday,
      opens: '06:00',
      closes: '22:00',
    }));
    expect(await waitForRequestBodies('PUT', '/clubs/club-1/opening-hours')).toEqual([
      { openingHours, confirmed: false },
      { openingHours, confirmed: true },
    ]);
  });
});
