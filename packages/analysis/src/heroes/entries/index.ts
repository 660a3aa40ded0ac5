import type {HeroEntries} from '../types';
import {abaddon} from './abaddon';
import {abyssalUnderlord} from './abyssalUnderlord';
import {alchemist} from './alchemist';
import {ancientApparition} from './ancientApparition';
import {antimage} from './antimage';
import {arcWarden} from './arcWarden';
import {axe} from './axe';
import {bane} from './bane';
import {batrider} from './batrider';
import {beastmaster} from './beastmaster';
import {bloodseeker} from './bloodseeker';
import {bountyHunter} from './bountyHunter';
import {brewmaster} from './brewmaster';
import {bristleback} from './bristleback';
import {broodmother} from './broodmother';
import {centaur} from './centaur';
import {chaosKnight} from './chaosKnight';
import {chen} from './chen';
import {clinkz} from './clinkz';
import {crystalMaiden} from './crystalMaiden';
import {darkSeer} from './darkSeer';
import {darkWillow} from './darkWillow';
import {dawnbreaker} from './dawnbreaker';
import {dazzle} from './dazzle';
import {deathProphet} from './deathProphet';
import {disruptor} from './disruptor';
import {doomBringer} from './doomBringer';
import {dragonKnight} from './dragonKnight';
import {drowRanger} from './drowRanger';
import {earthSpirit} from './earthSpirit';
import {earthshaker} from './earthshaker';
import {elderTitan} from './elderTitan';
import {emberSpirit} from './emberSpirit';
import {enchantress} from './enchantress';
import {enigma} from './enigma';
import {facelessVoid} from './facelessVoid';
import {furion} from './furion';
import {grimstroke} from './grimstroke';
import {gyrocopter} from './gyrocopter';
import {hoodwink} from './hoodwink';
import {huskar} from './huskar';
import {invoker} from './invoker';
import {jakiro} from './jakiro';
import {juggernaut} from './juggernaut';
import {keeperOfTheLight} from './keeperOfTheLight';
import {kez} from './kez';
import {kunkka} from './kunkka';
import {largo} from './largo';
import {legionCommander} from './legionCommander';
import {leshrac} from './leshrac';
import {lich} from './lich';
import {lifeStealer} from './lifeStealer';
import {lina} from './lina';
import {lion} from './lion';
import {loneDruid} from './loneDruid';
import {luna} from './luna';
import {lycan} from './lycan';
import {magnataur} from './magnataur';
import {marci} from './marci';
import {mars} from './mars';
import {medusa} from './medusa';
import {meepo} from './meepo';
import {mirana} from './mirana';
import {monkeyKing} from './monkeyKing';
import {morphling} from './morphling';
import {muerta} from './muerta';
import {nagaSiren} from './nagaSiren';
import {necrolyte} from './necrolyte';
import {nevermore} from './nevermore';
import {nightStalker} from './nightStalker';
import {nyxAssassin} from './nyxAssassin';
import {obsidianDestroyer} from './obsidianDestroyer';
import {ogreMagi} from './ogreMagi';
import {omniknight} from './omniknight';
import {oracle} from './oracle';
import {pangolier} from './pangolier';
import {phantomAssassin} from './phantomAssassin';
import {phantomLancer} from './phantomLancer';
import {phoenix} from './phoenix';
import {primalBeast} from './primalBeast';
import {puck} from './puck';
import {pudge} from './pudge';
import {pugna} from './pugna';
import {queenofpain} from './queenofpain';
import {rattletrap} from './rattletrap';
import {razor} from './razor';
import {riki} from './riki';
import {ringmaster} from './ringmaster';
import {rubick} from './rubick';
import {sandKing} from './sandKing';
import {shadowDemon} from './shadowDemon';
import {shadowShaman} from './shadowShaman';
import {shredder} from './shredder';
import {silencer} from './silencer';
import {skeletonKing} from './skeletonKing';
import {skywrathMage} from './skywrathMage';
import {slardar} from './slardar';
import {slark} from './slark';
import {snapfire} from './snapfire';
import {sniper} from './sniper';
import {spectre} from './spectre';
import {spiritBreaker} from './spiritBreaker';
import {stormSpirit} from './stormSpirit';
import {sven} from './sven';
import {techies} from './techies';
import {templarAssassin} from './templarAssassin';
import {terrorblade} from './terrorblade';
import {tidehunter} from './tidehunter';
import {tinker} from './tinker';
import {tiny} from './tiny';
import {treant} from './treant';
import {trollWarlord} from './trollWarlord';
import {tusk} from './tusk';
import {undying} from './undying';
import {ursa} from './ursa';
import {vengefulspirit} from './vengefulspirit';
import {venomancer} from './venomancer';
import {viper} from './viper';
import {visage} from './visage';
import {voidSpirit} from './voidSpirit';
import {warlock} from './warlock';
import {weaver} from './weaver';
import {windrunner} from './windrunner';
import {winterWyvern} from './winterWyvern';
import {wisp} from './wisp';
import {witchDoctor} from './witchDoctor';
import {zuus} from './zuus';

export const HERO_ENTRIES: HeroEntries = {
  abaddon,
  abyssal_underlord: abyssalUnderlord,
  alchemist,
  ancient_apparition: ancientApparition,
  antimage,
  arc_warden: arcWarden,
  axe,
  bane,
  batrider,
  beastmaster,
  bloodseeker,
  bounty_hunter: bountyHunter,
  brewmaster,
  bristleback,
  broodmother,
  centaur,
  chaos_knight: chaosKnight,
  chen,
  clinkz,
  crystal_maiden: crystalMaiden,
  dark_seer: darkSeer,
  dark_willow: darkWillow,
  dawnbreaker,
  dazzle,
  death_prophet: deathProphet,
  disruptor,
  doom_bringer: doomBringer,
  dragon_knight: dragonKnight,
  drow_ranger: drowRanger,
  earth_spirit: earthSpirit,
  earthshaker,
  elder_titan: elderTitan,
  ember_spirit: emberSpirit,
  enchantress,
  enigma,
  faceless_void: facelessVoid,
  furion,
  grimstroke,
  gyrocopter,
  hoodwink,
  huskar,
  invoker,
  jakiro,
  juggernaut,
  keeper_of_the_light: keeperOfTheLight,
  kez,
  kunkka,
  largo,
  legion_commander: legionCommander,
  leshrac,
  lich,
  life_stealer: lifeStealer,
  lina,
  lion,
  lone_druid: loneDruid,
  luna,
  lycan,
  magnataur,
  marci,
  mars,
  medusa,
  meepo,
  mirana,
  monkey_king: monkeyKing,
  morphling,
  muerta,
  naga_siren: nagaSiren,
  necrolyte,
  nevermore,
  night_stalker: nightStalker,
  nyx_assassin: nyxAssassin,
  obsidian_destroyer: obsidianDestroyer,
  ogre_magi: ogreMagi,
  omniknight,
  oracle,
  pangolier,
  phantom_assassin: phantomAssassin,
  phantom_lancer: phantomLancer,
  phoenix,
  primal_beast: primalBeast,
  puck,
  pudge,
  pugna,
  queenofpain,
  rattletrap,
  razor,
  riki,
  ringmaster,
  rubick,
  sand_king: sandKing,
  shadow_demon: shadowDemon,
  shadow_shaman: shadowShaman,
  shredder,
  silencer,
  skeleton_king: skeletonKing,
  skywrath_mage: skywrathMage,
  slardar,
  slark,
  snapfire,
  sniper,
  spectre,
  spirit_breaker: spiritBreaker,
  storm_spirit: stormSpirit,
  sven,
  techies,
  templar_assassin: templarAssassin,
  terrorblade,
  tidehunter,
  tinker,
  tiny,
  treant,
  troll_warlord: trollWarlord,
  tusk,
  undying,
  ursa,
  vengefulspirit,
  venomancer,
  viper,
  visage,
  void_spirit: voidSpirit,
  warlock,
  weaver,
  windrunner,
  winter_wyvern: winterWyvern,
  wisp,
  witch_doctor: witchDoctor,
  zuus,
};
