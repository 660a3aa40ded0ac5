/**
 * Raise it in a release that changes any stored figure or review. The backend then studies
 * its stored games again, and rewrites each review when it is next opened. Up to 0.2.0 it was 1.
 */
export const ANALYSIS_VERSION = 2;

/**
 * Raise it when the reader keeps more than before, and teach `upgradeMatch` the older form.
 * The backend then fetches its stored matches again. Up to 0.2.0 it was 1.
 */
export const MATCH_FORMAT = 2;
