import { beforeAll, expect, test } from '@jest/globals';
import { getStateFromPath } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_PASSWORD } from '../../dev/sample/people';
import { emailOf, gatherPeople } from '../../dev/screenshots/people';
import { locate } from '../../dev/screenshots/stop';
import { STOPS } from '../../dev/screenshots/stops';
import { APP_SLICES } from '../../src/app/slices';
import { isForRole } from '../../src/shared/application/slice';
import { visitor } from '../support/company';
import { openApp, signIn } from '../support/screens';
import { createTestPorts } from '../support/testPorts';

const MINUTES = 60_000;

const PLACES = APP_SLICES.flatMap(({ screens = [], sections = [] }) => [
  ...screens,
  ...sections.map(section => ({
    ...section,
    path: `${section.tab.toLowerCase()}/${section.key}`,
  })),
]);

const placeOf = ({ path, as = 'admin' }) =>
  PLACES.find(place => place.path === path && isForRole(place, as));

const propOf = name =>
  screen.UNSAFE_root.findAll(node => node.props[name], { deep: false })[0]
    .props[name];

async function visit(stop) {
  const navigation = await waitFor(() => propOf('navigation'));
  const { routes } = getStateFromPath(
    `app/${stop.address}`,
    propOf('linking').config,
  );
  // Only the screen itself, without the tabs that a link puts under it.
  await act(async () => navigation.reset({ routes: routes.slice(-1) }));
  await waitFor(() =>
    expect({
      path: stop.path,
      route: propOf('route').name,
      spinners: screen.queryAllByLabelText('Loading').length,
      failures: screen.queryAllByText('Retry').length,
    }).toEqual({
      path: stop.path,
      route: placeOf(stop).name ?? 'Tabs',
      spinners: 0,
      failures: 0,
    }),
  );
}

let stops;

beforeAll(async () => {
  stops = await locate(STOPS, await gatherPeople(visitor()));
}, 5 * MINUTES);

test('every screen and section has a stop', () => {
  const visited = STOPS.map(placeOf);
  expect(
    PLACES.filter(place => !visited.includes(place)).map(({ path }) => path),
  ).toEqual([]);
});

test.each([...new Set(STOPS.map(({ as = 'admin' }) => as))])(
  'the screens of the %s draw the sample company',
  async person => {
    await (person === 'visitor'
      ? openApp(createTestPorts())
      : signIn({
          user: { email: emailOf(person) },
          password: SAMPLE_PASSWORD,
        }));
    for (const stop of stops.filter(({ as = 'admin' }) => as === person)) {
      await visit(stop);
    }
  },
  5 * MINUTES,
);
