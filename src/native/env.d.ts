declare module '@env' {
  export const PLINTHBOOK_SERVER_URL: string | undefined;
}
