import {
  itemName,
  spellNameOf,
  type Tactic,
  type Viewpoint,
} from '@gma/analysis';
import {heroAt} from '../../names';

/** What to do, and why. */
export function sayTactic(tactic: Tactic, you: Viewpoint): string {
  const hero = heroAt(you, tactic.enemy);
  const theirs = tactic.theirs && spellNameOf(tactic.theirs);
  const yours =
    tactic.yours && (spellNameOf(tactic.yours) ?? itemName(tactic.yours));
  switch (tactic.kind) {
    case 'cancel_channel':
      return `stand apart and hold ${yours} for ${hero}'s ${theirs}: it cancels the channel.`;
    case 'guard_channel':
      return `start ${yours} once ${hero} is disabled or has spent ${theirs}, which cancels it.`;
    case 'catch_saver':
      return `find ${hero} before you jump: unless that hero is caught first or far away, ${theirs} saves your target.`;
    case 'save_from':
      return `stay out of sight and hold ${yours} for whoever ${hero} catches with ${theirs}: their kill depends on it.`;
    case 'lock_escape':
      return `keep ${yours} for ${hero}, with a teammate's damage ready: no ${theirs} while it lasts.`;
    case 'pierce_immunity':
      return `aim ${yours} at ${hero} even with Black King Bar on: it goes through, and wastes those seconds.`;
    case 'outwait_immunity':
      return `once ${hero} has Black King Bar, land ${yours} from out of sight or as it ends: in between, it cannot disable.`;
    case 'break_spell_block':
      return `once ${hero} has Linken's Sphere, break it with a cheap spell or item first, or it blocks ${yours}.`;
    case 'guard_escape':
      return `commit only once ${hero} has spent ${theirs} or shows elsewhere: you cannot cast ${yours} under it.`;
    case 'switch_target':
      return `force out ${hero}'s ${theirs}, step away, and commit when it ends: attacks into it are wasted.`;
    case 'follow_ultimate':
      return yours
        ? `stand where ${hero}'s ${theirs} cannot catch you with your team, and answer it with ${yours}: that is when they commit.`
        : `come in from a different side than your team, so that ${hero}'s ${theirs} cannot catch you with them.`;
    case 'reach_backline':
      return `go round their front line to ${hero}, who deals damage from the back but is weak once reached.`;
    case 'lock_threat':
      return `${yours} belongs on ${hero} whenever your team can follow: nobody on their side did more.`;
    case 'peel':
      return `stay behind your cores and keep ${yours} for when ${hero} commits: nobody on their side did more.`;
    case 'wait_for_piercing':
      return `let ${hero} spend ${theirs} before you commit with ${yours}: it goes through, and would waste it.`;
    case 'commit_immune':
      return `commit with ${yours} already on, and step out as it ends: ${hero} will be holding ${theirs} for that moment.`;
    case 'outwait_spell':
      return `land ${yours} on ${hero} from out of sight, or hold it until ${theirs} ends: in between, it cannot disable.`;
    case 'stop_healing':
      return `put ${yours} on ${hero} as your team commits: it cuts off the healing of ${theirs}.`;
    case 'break_passive':
      return `put ${yours} on ${hero} as your team commits: it turns off ${theirs}.`;
    case 'dive_support':
      return `look for ${hero} behind the fight and start there: a quick kill takes ${theirs} out of it.`;
  }
}
