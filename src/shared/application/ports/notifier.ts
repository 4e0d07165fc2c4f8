export type NotifierPermission =
  'granted' | 'unasked' | 'blocked' | 'unavailable';

/** The system's own notifications. */
export interface Notifier {
  permission(): Promise<NotifierPermission>;
  askPermission(): Promise<NotifierPermission>;
  /** Missing in a browser, where a page can't open its own settings. */
  openSettings?(): Promise<void>;
  /** Takes the place of one with the same id. `category` names them all in the system's settings. */
  show(notification: {
    id: string;
    title: string;
    text: string;
    category: string;
  }): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Reports the id of each one that is pressed, until the returned function is called. */
  onPress(handler: (id: string) => void): () => void;
}
