import { Platform } from 'react-native';

/** For the device backup, which only iOS has. */
export const DEVICE_NAME = Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
