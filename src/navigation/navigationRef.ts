import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './routes';

/** Navigates from outside a screen, such as on a notification tap. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
