import type { Instant } from '../../../../core/domain/calendar';

export interface Device {
  /** Stays the same for as long as the app is installed. */
  id(): Promise<string>;
  /** What the list of signed-in devices calls it, such as "Pixel 8". */
  label(): string;
  /** A BCP 47 tag, such as "en-IN". */
  locale(): string;
  /** Tells a browser which language the page is in, for its screen reader and translator. */
  declareLanguage?(language: string): void;
  /** A browser's text size, which React Native doesn't report: 2 at 200%. */
  textScale?: number;
  /** Settles once a browser has stored all of the app's code, as a phone always has. */
  whenCodeIsStored?(): Promise<unknown>;
  /** Starts a browser's page afresh, which also fetches code that failed to arrive. */
  reload?(): void;
  timeZone(): string;
  now(): Instant;
}
