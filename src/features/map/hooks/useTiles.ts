import { useEffect, useState } from 'react';

const FIRST_REGION_ZOOM = 3.5;

interface TileSet {
  tilesAcross: number;
  /** The width of a tile in the units of its paths. */
  side: number;
  tiles: {
    column: number;
    row: number;
    land: string;
    lakes: string;
    rivers: string;
  }[];
}

/** The bundled tiles for a zoom. The last set stays while the next loads, or if it can't. */
export function useTiles(zoom: number): TileSet | null {
  const [tileSet, setTileSet] = useState<TileSet | null>(null);
  const isRegion = zoom >= FIRST_REGION_ZOOM;
  useEffect(() => {
    let isWanted = true;
    (isRegion
      ? import('../../../../assets/map/region.json')
      : import('../../../../assets/map/world.json')
    )
      .then(file => isWanted && setTileSet(file.default))
      .catch(console.warn);
    return () => {
      isWanted = false;
    };
  }, [isRegion]);
  return tileSet;
}
