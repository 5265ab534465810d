import { screen } from '@testing-library/react-native';

import { mockStaffClub } from '@test/builders/console';
import { createPage, mockApi, replyWithError } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { fillField, pressButton, waitForRequestBodies } from '@test/userActions';

import { ClubDetailsScreen } from './ClubDetailsScreen';

const PHOTO_PATH = '/clubs/club-1/photo';

const renderDetails = () => renderScreen(ClubDetailsScreen, { params: { clubId: 'club-1' } });

async function choosePhoto(photo: ArrayBuffer) {
  const { services } = await renderDetails();
  services.photoPicker.photo = photo;
  await pressButton('Add a photo');
}

beforeEach(() => {
  mockApi.patch('/clubs/club-1', mockStaffClub());
  mockApi.get('/timezones', createPage([]));
  mockApi.get('/currencies', createPage([]));
});

test('saves pasted coordinates as lat and lng', async () => {
  await renderDetails();
  await fillField('Coordinates', '30.5° N, 97.5° W');

  await pressButton('Save');

  expect(await waitForRequestBodies('PATCH', '/clubs/club-1')).toMatchObject([
    { name: 'Riverside Pickleball', lat: 30.5, lng: -97.5 },
  ]);
});

test('disables the currency once the club has reservations', async () => {
  await renderDetails();

  expect(await screen.findByRole('button', { name: /^Currency/ })).toBeDisabled();
});

test("uploads the chosen photo's bytes", async () => {
  mockApi.put(PHOTO_PATH, { photoUrl: '/photos/1.jpg' });

  await choosePhoto(Uint8Array.of(0x61, 0x62, 0x63).buffer);

  expect(await waitForRequestBodies('PUT', PHOTO_PATH)).toEqual(['abc']);
});

test('rejects a photo over 8 MB without sending it', async () => {
  await choosePhoto(new ArrayBuffer(8 * 1024 * 1024 + 1));

  expect(await screen.findByText(/under 8 MB/)).toBeOnTheScreen();
  expect(mockApi.getRequests('PUT', PHOTO_PATH)).toEqual([]);
});

test('explains a file that is not an image', async () => {
  mockApi.put(PHOTO_PATH, replyWithError(422, 'invalid_image'));

  await choosePhoto(new ArrayBuffer(4));

  expect(await screen.findByText(/Choose a JPEG, PNG or WebP image/)).toBeOnTheScreen();
});

test('removes the photo after confirmation', async () => {
  mockStaffClub({ photoUrl: '/photos/1.jpg' });
  mockApi.delete(PHOTO_PATH, () => void mockStaffClub());
  await renderDetails();
  await pressButton('Remove');

  await pressButton('Remove photo');

  expect(await screen.findByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
});
