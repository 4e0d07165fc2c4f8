export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Reports the state soon after the call and at each change, until the returned function is called. */
  watchOnline(
    serverUrl: string,
    listener: (isOnline: boolean) => void,
  ): () => void;
}

/** Lets one piece of work at a time hold a name, also across browser tabs. */
export interface Locks {
  hold<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
}
