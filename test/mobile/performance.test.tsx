import { RecordRow } from '@hearthline/mobile/src/components/shared/RecordRow';
import { createQueryClient } from '@hearthline/mobile/src/services/query-client';
import { refetchAfterEvent } from '@hearthline/mobile/src/services/query-invalidation';
import { FlashList } from '@shopify/flash-list';
import { QueryClientProvider, QueryObserver } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { createAgencyUser, pressButton, renderApp, renderSignedIn } from './support/app';
import { factories } from './support/factories';

// Records the renders of the real component.
jest.mock('@hearthline/mobile/src/components/shared/RecordRow', () => {
  const actual = jest.requireActual('@hearthline/mobile/src/components/shared/RecordRow');
  return { ...actual, RecordRow: jest.fn(actual.RecordRow) };
});

// On a busy machine the first render can outlast the real timeout.
jest.mock('@hearthline/mobile/src/services/query-gate', () => ({
  ...jest.requireActual('@hearthline/mobile/src/services/query-gate'),
  QUERY_GATE_TIMEOUT_MS: 120_000,
}));

/** Sent once per session, whichever screen opens. The drawer shows counts from `/home`. */
const SESSION_PATHS = ['/auth/devices', '/auth/me', '/home', '/push-tokens'];

/** Node's `json()` returns objects from outside Jest's sandbox, which the query cache never reuses. */
async function fetchInSandbox(url, options) {
  const response = await globalThis.nodeNetworkGlobals.fetch(url, options);
  response.json = async () => JSON.parse(await response.text());
  return response;
}

beforeEach(() => {
  globalThis.fetch = jest.fn(fetchInSandbox);
});

async function waitUntilIdle() {
  const { client } = screen.UNSAFE_getAllByType(QueryClientProvider).at(-1).props;
  await waitFor(() => expect(client.isFetching()).toBe(0));
}

/** Runs the app once, which registers the device, and returns that phone's adapters. */
async function createRegisteredPhone() {
  const { adapters } = await renderSignedIn((await createAgencyUser()).user);
  await screen.findByLabelText('Open menu');
  await waitUntilIdle();
  screen.unmount();
  fetch.mockClear();
  return adapters;
}

describe('requests', () => {
  test.each([
    ['/', []],
    ['/shifts', ['/shift-week', '/shifts']],
    ['/messages', ['/conversation-counts', '/conversations']],
    ['/notes', ['/note-counts', '/notes']],
    ['/revenue', ['/revenue']],
    ['/compliance', ['/compliance']],
  ])('starting the app on %s adds only %j', async (path, screenPaths) => {
    const adapters = await createRegisteredPhone();

    renderApp({ path, adapters });
    await screen.findByLabelText('Open menu');
    await waitUntilIdle();

    const requestedPaths = fetch.mock.calls.map(([url]) => new URL(url).pathname);
    expect(requestedPaths.sort()).toEqual([...SESSION_PATHS, ...screenPaths].sort());
  });

  test('events during a request cause one more request', async () => {
    const queryClient = createQueryClient();
    const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
    const observer = new QueryObserver(queryClient, { queryKey: ['shifts'], queryFn });
    observer.subscribe(jest.fn());

    refetchAfterEvent(queryClient);
    refetchAfterEvent(queryClient);

    await waitFor(() => expect(observer.getCurrentResult().data).toBe('after'));
    expect(queryFn).toHaveBeenCalledTimes(2);
  });
});

async function loadRows(rowCount) {
  const getLoadedCount = () => screen.UNSAFE_getByType(FlashList.type).props.data.length;
  while (getLoadedCount() < rowCount) {
    const previousCount = getLoadedCount();
    await pressButton('Load more');
    await waitFor(() => expect(getLoadedCount()).toBeGreaterThan(previousCount));
  }
}

test('a shift event in a list of 1,000 rows renders only the changed row', async () => {
  const date = '2026-01-05';
  const { agency, user } = await createAgencyUser();
  const shift = await factories.createShift(agency, { date, startHour: 6, clientName: 'Ada Ruiz' });
  await factories.copyShift(agency, await factories.createShift(agency, { date }), 998);
  await renderSignedIn(user, { path: `/shifts?date=${date}` });
  await screen.findByText('Ada Ruiz');
  await loadRows(1000);
  await waitUntilIdle();
  RecordRow.mockClear();

  await factories.updateAndPublishShift(agency, shift, { employeeId: null });

  await screen.findByLabelText(/^Ada Ruiz, .*Open$/);
  await waitUntilIdle();
  expect(RecordRow.mock.calls.map(([{ title }]) => title)).toEqual(['Ada Ruiz']);
});
