import { levelAt } from '@tamis/shared/utils/sports';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderSignedIn } from '../../../../__tests__/support/render';
import { DeviceMap } from '../../../device/DeviceMap';
import { PlayerCard } from '../../players/PlayerCard';
import { PlayerWeek } from '../../players/PlayerWeek';
import { FilterBar } from '../FilterBar';
import { PlayerMap } from '../PlayerMap';

const mockMoveMap = jest.fn();
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  const { useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockMoveMap }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View, Circle: View };
});

const candidate = (displayName, more) => ({
  id: displayName,
  displayName,
  photoUrl: null,
  districtLabel: 'Paris 14e',
  level: levelAt('tennis', 10),
  distanceKm: 3,
  pin: { lat: 48.83, lng: 2.325 },
  sharedSlots: [{ weekday: 2, startMinute: 1080, endMinute: 1200 }],
  myRole: 'challenger',
  steps: 2,
  priceCents: 1000,
  commissionCents: 150,
  subscriber: false,
  ...more,
});
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

test.each([
  [{}, ['15/3', '3 km', 'You pay 10 €', 'as Challenger', 'Tue 18:00–20:00']],
  [{ myRole: 'slicer', subscriber: true }, ['You earn 8.50 €', 'as Slicer · 10 €', 'Subscriber']],
  [
    { myRole: 'equal', priceCents: 0, distanceKm: 0, sharedSlots: [] },
    ['Free', 'Same level', '< 1 km', 'No shared slot'],
  ],
])('the card of %j says %j', async (more, texts) => {
  await renderSignedIn(<PlayerCard player={candidate('Bruno', more)} />);
  for (const text of texts) expect(screen.getByText(text)).toBeVisible();
});

test('the week says aloud which hours are shared', async () => {
  await renderSignedIn(<PlayerWeek slots={[{ weekday: 2, startMinute: 1200, endMinute: 1440 }]} />);
  expect(screen.getByLabelText('Tuesday: 20:00–24:00. Both free 20:00–21:00')).toBeVisible();
  expect(screen.getByLabelText('Monday: not available')).toBeVisible();
});

test('filters add up, the first level and Sunday included, and each can be lifted', async () => {
  const seen = jest.fn();
  function Bar() {
    const [filters, setFilters] = useState({});
    seen(filters);
    return <FilterBar mine={levelAt('tennis', 8)} filters={filters} onChange={setFilters} />;
  }
  await renderSignedIn(<Bar />);

  press('button', 'Level');
  press('checkbox', '30/4');
  press('checkbox', 'NC');
  press('button', 'Done');
  press('button', 'Day');
  press('radio', 'Sunday');
  press('checkbox', 'I earn');
  expect(seen).toHaveBeenLastCalledWith({ minLevel: 0, maxLevel: 3, weekday: 0, myRole: 'slicer' });

  press('button', 'Level: NC to 30/4');
  press('button', 'Any level');
  press('checkbox', 'I earn');
  expect(seen).toHaveBeenLastCalledWith({ weekday: 0 });
});

test('a phone’s map clusters pins by its zoom, and shows the cards of the one tapped', async () => {
  const data = [
    candidate('Ana'),
    candidate('Ben'),
    candidate('Cléo', { pin: { lat: 48.84, lng: 2.325 } }),
    candidate('Dan', { pin: { lat: 48.9, lng: 2.25 } }),
  ];
  await renderSignedIn(
    <PlayerMap area={{ lat: 48.84, lng: 2.3, radiusKm: 10 }} query={{ data }} />,
    {
      services: { PinMap: DeviceMap },
    },
  );
  const map = screen.getByTestId('map');
  expect(screen.getByLabelText('Dan, 15/3')).toBeVisible();

  fireEvent.press(screen.getByLabelText('3 players near Paris 14e'));
  fireEvent.press(map, { nativeEvent: { action: 'marker-press' } });
  expect(screen.getByText('Ana')).toBeVisible();
  press('button', 'Previous player');
  expect(screen.getByText('Cléo')).toBeVisible();

  const [[region]] = mockMoveMap.mock.calls;
  fireEvent(map, 'regionChangeComplete', region);
  expect(screen.getByLabelText('2 players near Paris 14e')).toBeVisible();
  expect(screen.getByLabelText('Cléo, 15/3')).toBeVisible();

  fireEvent.press(map, { nativeEvent: {} });
  expect(screen.queryByText('Cléo')).toBeNull();
});
