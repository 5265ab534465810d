import { createPage, dropConnection, mockApi, neverReply } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { createTestServices } from '@test/testServices';
import { act, screen, userEvent } from '@testing-library/react-native';

import { sendRequest } from '@/api/client';
import { usePagedQuery } from '@/hooks/apis/usePagedQuery';

import { ActionBar, EmptyState, ListRow, PagedList, Screen } from '..';

function NameListScreen() {
  const query = usePagedQuery({
    queryKey: ['names'],
    fetchPage: () => sendRequest<{ items: string[] }>({ url: '/names' }),
  });
  const action = { label: 'Add', onPress: jest.fn(), requiresNetwork: true };
  return (
    <Screen title="Names" scroll={false} footer={<ActionBar action={action} />}>
      <PagedList
        query={query}
        getKey={(name) => name}
        getSectionLabel={(name) => name.charAt(0)}
        renderItem={(name) => <ListRow title={name} />}
        empty={<EmptyState title="No names yet" />}
      />
    </Screen>
  );
}

async function renderLoadedListOffline() {
  mockApi.get('/names', createPage(['Ana']));
  const { services } = await renderScreen(NameListScreen);
  await screen.findByText('Ana');
  await act(() => services.networkStatus.setOnline(false));
}

test('shows a skeleton during the first load', async () => {
  mockApi.get('/names', neverReply);

  await renderScreen(NameListScreen);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows one label for consecutive items of a section', async () => {
  mockApi.get('/names', createPage(['Ana', 'Alex', 'Ben']));

  await renderScreen(NameListScreen);

  expect(await screen.findAllByRole('heading', { name: 'A' })).toHaveLength(1);
});

test('shows the empty state for a list with no items', async () => {
  mockApi.get('/names', createPage([]));

  await renderScreen(NameListScreen);

  expect(await screen.findByText('No names yet')).toBeOnTheScreen();
});

test('loads the list on Retry after a failure', async () => {
  mockApi.get('/names', dropConnection);
  await renderScreen(NameListScreen);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi.get('/names', createPage(['Ana']));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
});

test('explains that an uncached list is unavailable offline', async () => {
  const services = createTestServices();
  services.networkStatus.setOnline(false);

  await renderScreen(NameListScreen, { services });

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});

test('shows the time of the last update while offline', async () => {
  await renderLoadedListOffline();

  expect(screen.getByText(/^You're offline\. Last updated \d+:\d\d [AP]M\.$/)).toBeOnTheScreen();
});

test('disables a write while offline', async () => {
  await renderLoadedListOffline();

  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});
