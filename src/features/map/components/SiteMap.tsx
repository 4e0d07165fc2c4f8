import HardHat from 'lucide-react-native/icons/hard-hat';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { Coordinates } from '../../../shared/application/ports/location';
import { useTranslation } from '../../../shared/application/translation';
import { Icon, IconButton, Text } from '../../../shared/ui';
import { groupPins, type MapPin } from '../application/pins';
import {
  gridSquare,
  metresPerUnitAt,
  toScreen,
  toWorld,
  ZOOM,
  type Point,
} from '../application/viewport';
import { useMapGestures } from '../hooks/useMapGestures';
import { useViewport } from '../hooks/useViewport';
import { Pin } from './Pin';
import { SiteGrid } from './SiteGrid';
import { Tiles } from './Tiles';

const ON_SITE_METRES = 2000;

interface Props {
  site: Coordinates;
  /** Without pins the map opens on the region, to show that the site is where it should be. */
  pins?: readonly MapPin[];
  onPinsPress?(ids: string[]): void;
  /** Takes the room that is left, and drags. A small map leaves drags to the page that it scrolls with. */
  isFull?: boolean;
}

/** One note written at the office shouldn't shrink the whole site to a dot. */
function worthFitting(site: Point, points: Point[]): Point[] {
  const reach = ON_SITE_METRES / metresPerUnitAt(site);
  const onSite = points.filter(
    ({ x, y }) => Math.hypot(x - site.x, y - site.y) < reach,
  );
  return [site, ...(onSite.length > points.length / 2 ? onSite : points)];
}

export function SiteMap({
  site,
  pins,
  onPinsPress,
  isFull,
}: Props): ReactElement {
  const { t } = useTranslation();
  const sitePoint = toWorld(site);
  const { view, resize, move, zoomBy, reset } = useViewport(
    worthFitting(sitePoint, pins?.map(toWorld) ?? []),
    pins ? ZOOM.site : ZOOM.region,
  );
  const gestures = useMapGestures(move);
  const origin = toScreen(view, sitePoint);
  const { metres, pixels } = gridSquare(sitePoint, view.zoom);
  const hasGrid = view.zoom > ZOOM.lastWithTiles;
  const distance =
    metres < 1000
      ? t('map.metres', { value: metres })
      : t('map.kilometres', { value: metres / 1000 });

  return (
    <View
      onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
      className={`overflow-hidden border-line bg-card web:select-none ${isFull ? 'flex-1 border-t' : 'h-[240px] rounded-2xl border'}`}
    >
      <Svg width={view.width} height={view.height} aria-hidden>
        {hasGrid ? (
          <SiteGrid size={view} origin={origin} spacing={pixels} />
        ) : (
          <Tiles view={view} />
        )}
      </Svg>
      <View
        role="img"
        aria-label={t('map.site')}
        className="absolute -ml-4 -mt-4 h-[32px] w-[32px] items-center justify-center rounded-lg border border-accent bg-tint"
        style={{ left: origin.x, top: origin.y }}
      >
        <Icon icon={HardHat} tone="accent" />
      </View>
      {isFull && (
        <View
          role="group"
          aria-label={t('map.title')}
          className="absolute inset-0 web:cursor-grab web:[touch-action:none] web:-outline-offset-2"
          {...gestures}
        />
      )}
      {groupPins(view, pins ?? []).map(group => (
        <Pin key={group.pins[0].id} group={group} onPress={onPinsPress} />
      ))}
      <View className="absolute right-3 top-3 gap-2">
        <IconButton
          icon={Plus}
          label={t('map.zoomIn')}
          isDisabled={view.zoom >= ZOOM.closest}
          onPress={() => zoomBy(1)}
        />
        <IconButton
          icon={Minus}
          label={t('map.zoomOut')}
          isDisabled={view.zoom <= ZOOM.world}
          onPress={() => zoomBy(-1)}
        />
        <IconButton
          icon={LocateFixed}
          label={t('map.recentre')}
          onPress={reset}
        />
      </View>
      {hasGrid && (
        <View className="pointer-events-none absolute bottom-3 left-0 mx-3 rounded-full border border-line bg-card px-3 py-1">
          <Text variant="caption" tone="muted">
            {t('map.square', { distance })}
          </Text>
        </View>
      )}
    </View>
  );
}
