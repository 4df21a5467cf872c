import { z } from 'zod';

import { screenshotSchema } from '@/domain/images/screenshot';
import { isValidTimeZone } from '@/domain/time/time-zone';

/** One screenshot's recognised lines, as the command-line tools read them from JSON. */
export const extractionInputSchema = screenshotSchema
  .pick({ width: true, height: true, lines: true, locale: true })
  .extend({
    barcodes: z.array(z.string()).default([]),
    capturedAt: z.iso.datetime({ offset: true }).transform(Date.parse),
    isCaptureTimeEstimated: z.boolean().default(false),
    timeZone: z.string().refine(isValidTimeZone, 'Invalid input: expected an IANA time zone'),
  });
