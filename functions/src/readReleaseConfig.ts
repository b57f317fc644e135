import * as z from 'zod';

import type { ApnsConfig } from './adapters/push/createApnsGateway';
import type { S3Config } from './adapters/s3/createS3Client';

/** The variables that come from Secret Manager. The others come from `functions/.env`. */
export const SECRET_NAMES = ['S3_SECRET_ACCESS_KEY', 'APNS_PRIVATE_KEY'];

const APNS_ORIGINS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};

const environmentSchema = z.object({
  S3_BUCKET_URL: z.url({ protocol: /^https$/ }).transform((url) => url.replace(/\/+$/, '')),
  S3_REGION: z.string().min(1),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().trim().min(1),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']),
  APNS_TEAM_ID: z.string().length(10),
  APNS_KEY_ID: z.string().length(10),
  APNS_BUNDLE_ID: z.string().min(1),
  APNS_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY'),
});

export function readReleaseConfig(environment: Record<string, string | undefined>): {
  s3: S3Config;
  apns: ApnsConfig;
} {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`Invalid functions configuration:\n${z.prettifyError(error)}`);
  return {
    s3: {
      bucketUrl: data.S3_BUCKET_URL,
      region: data.S3_REGION,
      accessKeyId: data.S3_ACCESS_KEY_ID,
      secretAccessKey: data.S3_SECRET_ACCESS_KEY,
    },
    apns: {
      origin: APNS_ORIGINS[data.APNS_ENVIRONMENT],
      teamId: data.APNS_TEAM_ID,
      keyId: data.APNS_KEY_ID,
      bundleId: data.APNS_BUNDLE_ID,
      privateKey: data.APNS_PRIVATE_KEY,
    },
  };
}
