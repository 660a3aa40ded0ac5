import {
  skillName,
  talentName,
  type RareTalent,
  type SkillOrder,
} from '@gma/analysis';
import {sayCoreOrSupport} from './role';

export function saySkills(order: SkillOrder): string {
  const own = `You maxed ${skillName(order.skill)} first`;
  if (order.usual === null) {
    return `${own}.`;
  }
  const {key, games, usualGames} = order.usual;
  const sample = `${usualGames} of ${games} ${sayCoreOrSupport(order)} games`;
  return key === order.skill
    ? `${own}, the usual choice: ${sample}.`
    : `${own}; ${skillName(key)} came first in ${sample} around this patch.`;
}

export function sayTalent(rare: RareTalent): string {
  const {key, games, usualGames} = rare.usual;
  return `You took the ${talentName(rare.talent)} talent; ${usualGames} of ${games} ${sayCoreOrSupport(rare)} games around this patch took ${talentName(key)}.`;
}
