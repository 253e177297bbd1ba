import { Linking } from 'react-native';
import { API_ORIGIN } from './origin';

export const openLegalPage = () => Linking.openURL(`${API_ORIGIN}/legal`);
