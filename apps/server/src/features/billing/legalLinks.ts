import {z} from 'zod';
import {HttpUrl, readSettings, SetupError} from '../../core/config';
import {perServer, type Context} from '../../core/context';
import {storesOf} from '../../core/stores';

/** A page's address is kept as written, with any closing slash. */
const Page = HttpUrl.in.nullable().default(null);
const Settings = z.object({TERMS_URL: Page, PRIVACY_URL: Page});

export const legalLinksOf = perServer(({config}) => {
  const {TERMS_URL, PRIVACY_URL} = readSettings(Settings, config.env);
  return {termsUrl: TERMS_URL, privacyUrl: PRIVACY_URL};
});

/** Both stores reject an app that sells a subscription without them. */
export async function requireLegalLinks(ctx: Context): Promise<void> {
  const stores = await storesOf(ctx);
  const {termsUrl, privacyUrl} = legalLinksOf(ctx);
  const missing = [
    ...(termsUrl ? [] : ['TERMS_URL']),
    ...(privacyUrl ? [] : ['PRIVACY_URL']),
  ];
  if (missing.length > 0 && (stores.has('apple') || stores.has('google'))) {
    throw new SetupError(
      `Set ${missing.join(' and ')}. A store is switched on, and the Paywall must link to your terms of use and privacy policy.`,
    );
  }
}
