/** Settings that react-native-dotenv copies from `.env` into the phone's bundle. */
declare module '@env' {
  export const APP_SERVER_URL: string | undefined;
}
