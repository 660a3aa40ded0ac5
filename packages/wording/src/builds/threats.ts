import type {ThreatName} from '@gma/analysis';

export const THREAT_WORDS: Record<ThreatName, string> = {
  disables: 'disables',
  magic: 'magic damage',
  evasion: 'evasion',
  healing: 'healing',
  invisibility: 'invisibility',
  illusions: 'illusions',
  passives: 'strong passives',
};
