import Constants from 'expo-constants';

const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** The `API_URL` setting, or else the computer that serves the development bundle. */
export const API_ORIGIN: string = Constants.expoConfig?.extra?.apiUrl ?? `http://${developmentHost}:3000`;
