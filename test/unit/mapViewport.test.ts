import { geoDistance, geoMercator } from 'd3-geo';
import fc from 'fast-check';
import { groupPins } from '../../src/features/map/application/pins';
import {
  fitCamera,
  gridSquare,
  moveCamera,
  toScreen,
  toWorld,
  ZOOM,
} from '../../src/features/map/application/viewport';

const PHONE = { width: 390, height: 600 };
const degrees = limit =>
  fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map(value => value / 1e4);
const place = fc.record({ lat: degrees(70), lng: degrees(80) });
const viewOf = places => ({
  ...PHONE,
  ...fitCamera(places.map(toWorld), PHONE, ZOOM.site),
});

test('places fall where the tiles’ own projection puts them', () => {
  const projection = geoMercator()
    .scale(1 / (2 * Math.PI))
    .translate([0.5, 0.5]);
  fc.assert(
    fc.property(place, ({ lat, lng }) => {
      const [x, y] = projection([lng, lat]);
      expect(toWorld({ lat, lng })).toEqual({
        x: expect.closeTo(x, 10),
        y: expect.closeTo(y, 10),
      });
    }),
  );
  expect(toWorld({ lat: 90, lng: 0 }).y).toBeGreaterThan(0);
});

test('the grid measures true metres at any latitude', () => {
  fc.assert(
    fc.property(place, site => {
      const note = { lat: site.lat + 0.0003, lng: site.lng + 0.0004 };
      const view = viewOf([site]);
      const [from, to] = [site, note].map(each =>
        toScreen(view, toWorld(each)),
      );
      const { metres, pixels } = gridSquare(toWorld(site), view.zoom);
      const onEarth =
        geoDistance([site.lng, site.lat], [note.lng, note.lat]) * 6_378_137;
      expect(
        (Math.hypot(to.x - from.x, to.y - from.y) / pixels) * metres,
      ).toBeCloseTo(onEarth, 1);
    }),
  );
});

test('a pinch keeps the ground under the fingers', () => {
  fc.assert(
    fc.property(place, fc.integer({ min: -8, max: 8 }), (site, steps) => {
      const view = viewOf([site]);
      const ground = toWorld({ lat: site.lat + 0.0002, lng: site.lng });
      const moved = moveCamera(
        view,
        toScreen(view, ground),
        { x: 40, y: 70 },
        steps,
      );
      expect(toScreen({ ...PHONE, ...moved }, ground)).toEqual({
        x: expect.closeTo(40),
        y: expect.closeTo(70),
      });
    }),
  );
});

test('a fitted view shows every pin once', () => {
  fc.assert(
    fc.property(fc.array(place, { minLength: 1 }), pins => {
      const shown = groupPins(viewOf(pins), pins).flatMap(group => group.pins);
      expect(shown).toHaveLength(pins.length);
      expect(new Set(shown)).toEqual(new Set(pins));
    }),
  );
});
