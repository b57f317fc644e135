import * as z from 'zod';

export const uploadedPartsSchema = z.array(
  z.object({ partNumber: z.int(), bytes: z.int(), etag: z.string() }),
);
