import sharp from 'sharp';
import { v7 as newId } from 'uuid';
import { photosApi } from '../../core/contracts/photos';
import type { Client } from '../client';

const WALLS = [
  { face: '#a8a59e', joint: '#8c8981', width: 400, height: 200 },
  { face: '#b0603f', joint: '#cfc6b8', width: 150, height: 56 },
  { face: '#d9d2c3', joint: '#b5ad9c', width: 200, height: 200 },
] as const;

/** A drawn JPEG of a cracked wall, ringed in marker. Each seed gives another. */
export function drawPhoto(seed: number = 0): Promise<Buffer> {
  const { face, joint, width, height } = WALLS[seed % WALLS.length] ?? WALLS[0];
  const crack = Array.from(
    { length: 14 },
    (_, step) =>
      `${300 + step * 15 + 26 * Math.sin(seed + step * step)},${110 + step * 30}`,
  );
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <pattern id="wall" width="${width}" height="${2 * height}" patternUnits="userSpaceOnUse">
      <rect width="${width}" height="${2 * height}" fill="${face}"/>
      <path d="M0 3H${width}M0 ${height + 3}H${width}M3 0V${height}M${width / 2} ${height}v${height}" stroke="${joint}" stroke-width="6"/>
    </pattern>
    <rect width="800" height="600" fill="url(#wall)"/>
    <polyline points="${crack.join(' ')}" fill="none" stroke="#2f2a26" stroke-width="7"/>
    <ellipse cx="400" cy="300" rx="210" ry="250" fill="none" stroke="#d92626" stroke-width="9"/>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}

export async function uploadPhoto(
  client: Client,
  seed?: number,
): Promise<string> {
  const id = newId();
  await client.call(photosApi.upload, {
    id,
    file: new Blob([new Uint8Array(await drawPhoto(seed))]),
  });
  return id;
}
