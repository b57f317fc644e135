import * as z from 'zod';

const appConfigSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
  EXPO_PUBLIC_STOREFRONT_URL: z
    .url({ protocol: /^https$/ })
    .transform((url) => url.replace(/\/+$/, '')),
  EXPO_PUBLIC_BUGSNAG_API_KEY: z.string().regex(/^[\da-f]{32}$/i),
});

type Environment = Record<keyof z.input<typeof appConfigSchema>, unknown>;

/** Throws an error that names each missing or invalid variable. */
export function readAppConfig(environment: Environment) {
  const { data, error } = appConfigSchema.safeParse(environment);
  if (error) throw new Error(`The app's configuration is invalid.\n${z.prettifyError(error)}`);

  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    storefrontUrl: data.EXPO_PUBLIC_STOREFRONT_URL,
    bugsnagApiKey: data.EXPO_PUBLIC_BUGSNAG_API_KEY,
  };
}
