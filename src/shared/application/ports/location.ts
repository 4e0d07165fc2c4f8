export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Locator {
  /** Asks for permission if need be. Null when it is denied or no fix comes in time. */
  locate(): Promise<Coordinates | null>;
}
