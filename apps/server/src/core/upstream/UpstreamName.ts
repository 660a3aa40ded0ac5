import {cleanName} from '@gma/contract';
import {z} from 'zod';

/** A name in an upstream's reply. One with nothing visible in it fails. */
export const UpstreamName = z.string().overwrite(cleanName).min(1);
