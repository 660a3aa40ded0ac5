import {z} from 'zod';
import {HttpUrl, readSettings} from '../../core/config';
import {perServer} from '../../core/context';

/** A page's address is kept as written, with any closing slash. */
const Page = HttpUrl.in.nullable().default(null);
const Settings = z.object({TERMS_URL: Page, PRIVACY_URL: Page});

/** Both stores ask for these wherever a subscription is sold. */
export const legalLinksOf = perServer(({config}) => {
  const {TERMS_URL, PRIVACY_URL} = readSettings(Settings, config.env);
  return {termsUrl: TERMS_URL, privacyUrl: PRIVACY_URL};
});
