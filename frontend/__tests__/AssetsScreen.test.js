import { BLANK_ASSET, MINUTE_MS } from '@picket/core';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createStandIns } from '../../dev/standIns';
import { createPhone } from '../../dev/standIns/phone';
import { reconnect } from '../src/api/live';
import AssetDisc from '../src/components/assets/AssetDisc';
import { FeedbackProvider } from '../src/context/FeedbackContext';
import { OrgDataProvider } from '../src/context/OrgDataContext';
import { RuntimeContext } from '../src/context/RuntimeContext';
import { MembershipContext } from '../src/context/SessionContext';
import TabStack from '../src/navigation/TabStack';
import AssetsScreen from '../src/screens/assets/AssetsScreen';
import { playListServer } from './support/listServer';

// A browser can neither pull to refresh nor count renders. Each row draws one disc, which does the counting.
jest.mock('../src/components/assets/AssetDisc', () => jest.fn(() => null));
jest.mock('../src/components/scanning/ScanningBanner', () => () => null);
jest.mock('../src/api/orgLists', () => ({ watchOrgList: jest.fn() }));
jest.mock('../src/api/live', () => ({ ...jest.requireActual('../src/api/live'), reconnect: jest.fn() }));

const START = new Date(2027, 0, 12, 9, 5).getTime();
const MEMBERSHIP = { member: { userId: 'ann', orgId: 'works', role: 'manager', tagIds: [] } };
const ROUTES = [{ name: 'Assets', component: AssetsScreen }];
const YARD = { id: 'yard', name: 'Yard', lastReportAt: START };

const drills = (count) =>
  Array.from({ length: count }, (_, i) => ({
    ...BLANK_ASSET,
    id: `drill${i + 1}`,
    name: `Drill ${i + 1}`,
    status: 'on_site',
    currentSiteId: 'yard',
    lastSiteId: 'yard',
    lastSeenAt: START,
  }));
const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const renderedRows = () => AssetDisc.mock.calls.map(([{ asset }]) => asset.name);
const refreshControl = () => screen.UNSAFE_getByType(RefreshControl).props;

let server, phone;

const send = (assets, site = YARD) => act(() => server.send({ assets, sites: [site] }));

async function showList(assets) {
  render(
    <RuntimeContext value={{ firebase: {}, adapters: createStandIns(phone) }}>
      <MembershipContext value={MEMBERSHIP}>
        <FeedbackProvider>
          <OrgDataProvider>
            <NavigationContainer>
              <TabStack home="Assets" routes={ROUTES} />
            </NavigationContainer>
          </OrgDataProvider>
        </FeedbackProvider>
      </MembershipContext>
    </RuntimeContext>,
  );
  await pass();
  send(assets);
  await pass(1000);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  jest.clearAllMocks();
  server = playListServer();
  phone = createPhone({});
});

test('one changed asset among 5,000 renders one row, and the clock renders none', async () => {
  const assets = drills(5000);
  await showList(assets);
  expect(renderedRows().length).toBeLessThan(50);

  AssetDisc.mockClear();
  send(assets.with(2, { ...assets[2], status: 'off_site', currentSiteId: null }), {
    ...YARD,
    lastReportAt: START + 1,
  });
  await pass(2 * MINUTE_MS);
  expect(renderedRows()).toEqual(['Drill 3']);
  expect(screen.getByLabelText('On site, 4,999')).toBeTruthy();
  expect(screen.getByText('Left Yard')).toBeTruthy();
});

test('a keystroke renders only the rows that it brings in', async () => {
  await showList(drills(5000));
  AssetDisc.mockClear();
  fireEvent.changeText(screen.getByRole('searchbox'), 'dri');
  expect(renderedRows()).toEqual([]);
  fireEvent.changeText(screen.getByRole('searchbox'), 'dri 4321');
  expect(renderedRows()).toEqual(['Drill 4321']);
});

test('pulling asks the server again and spins until it answers', async () => {
  await showList(drills(1));
  act(() => refreshControl().onRefresh());
  await pass();
  expect(reconnect).toHaveBeenCalledTimes(1);
  expect(refreshControl().refreshing).toBe(true);

  send(drills(2));
  expect(refreshControl().refreshing).toBe(false);
  expect(screen.getByText('Drill 2')).toBeTruthy();
});

test('pulling while offline stops spinning and keeps the rows', async () => {
  await showList(drills(1));
  act(() => phone.setState({ airplane: true }));
  await pass(10 * MINUTE_MS);
  act(() => refreshControl().onRefresh());
  await pass();
  expect(refreshControl().refreshing).toBe(false);
  expect(screen.getByText('Offline – last synced 09:05')).toBeTruthy();
  expect(screen.getByText('Drill 1')).toBeTruthy();
});

test('times tick, and the row and its count turn Unknown with no word from the server', async () => {
  await showList(drills(1));
  await pass(29 * MINUTE_MS);
  expect(screen.getByRole('button', { name: 'Drill 1' })).toHaveTextContent(/On site.*Yard · 29 min ago/);
  await pass(2 * MINUTE_MS);
  expect(screen.getByRole('button', { name: 'Drill 1' })).toHaveTextContent(
    /Unknown.*Last at Yard.*Nobody has scanned/,
  );
  expect(screen.getByLabelText('Unknown, 1')).toBeTruthy();
});

test('offline, an asset turns Unknown without a claim that nobody has scanned', async () => {
  await showList(drills(1));
  act(() => phone.setState({ airplane: true }));
  await pass(31 * MINUTE_MS);
  expect(screen.getByText('Last at Yard')).toBeTruthy();
  expect(screen.queryByText(/Nobody has scanned/)).toBeNull();
});
