/** Expo inlines these variables when it builds the bundle. `.env.example` describes them. */
export const firebaseOptions = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
};

export const isFirebaseConfigured = Boolean(firebaseOptions.apiKey && firebaseOptions.projectId);
