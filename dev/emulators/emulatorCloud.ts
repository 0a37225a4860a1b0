import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createFirebaseCloud } from '@/services/firebase/createFirebaseCloud';

import { connectEmulators } from './connectEmulators';

const persistence =
  Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);

export const emulatorCloud = createFirebaseCloud(connectEmulators({ persistence }));
