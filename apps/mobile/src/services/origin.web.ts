import Constants from 'expo-constants';

/** The `API_URL` setting, or else the server that sent the page. */
export const API_ORIGIN: string = Constants.expoConfig?.extra?.apiUrl ?? window.location.origin;
