// Evaluating this module initializes Firebase, so `createServices` imports it only on first use.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { createFirebaseCloud } from './createFirebaseCloud';
import { firebaseOptions } from './firebaseConfig';
import { initializeFirebase } from './initializeFirebase';

export const firebaseCloud = createFirebaseCloud(
  initializeFirebase(firebaseOptions, getReactNativePersistence(AsyncStorage)),
);
