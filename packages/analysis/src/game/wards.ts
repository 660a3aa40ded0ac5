export const OBSERVER_LIFE_SEC = 360;
