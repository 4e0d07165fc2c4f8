import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useColours } from '../../../shared/ui';
import { toScreen, worldPixels, type Viewport } from '../application/viewport';
import { useTiles } from '../hooks/useTiles';

export function Tiles({ view }: { view: Viewport }): ReactElement | null {
  const { moving: water, card: ground, series1: river } = useColours();
  const tileSet = useTiles(view.zoom);
  if (!tileSet) {
    return null;
  }
  const { tiles, tilesAcross, side } = tileSet;
  const pixels = worldPixels(view.zoom) / tilesAcross;
  return (
    <>
      <Rect width={view.width} height={view.height} fill={water} />
      {tiles.map(({ column, row, land, lakes, rivers }) => {
        const { x, y } = toScreen(view, {
          x: column / tilesAcross,
          y: row / tilesAcross,
        });
        const isInView =
          x > -pixels && y > -pixels && x < view.width && y < view.height;
        return (
          isInView && (
            <G
              key={`${column}/${row}`}
              transform={`translate(${x} ${y}) scale(${pixels / side})`}
            >
              <Path d={land} fill={ground} fillRule="evenodd" />
              <Path
                d={rivers}
                fill="none"
                stroke={river}
                strokeOpacity={0.5}
                strokeWidth={side / pixels}
              />
              <Path d={lakes} fill={water} />
            </G>
          )
        );
      })}
    </>
  );
}
