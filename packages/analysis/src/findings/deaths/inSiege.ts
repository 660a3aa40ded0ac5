import {deathDetector} from './deathDetector';

export const deathInSiege = deathDetector({
  kind: 'death_in_siege',
  judge: ({underSiege, fight}) => (underSiege && fight === null ? {} : null),
});
