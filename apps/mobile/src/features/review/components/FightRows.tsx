import type {FightPicture, Pictures} from '@gma/contract';
import range from 'lodash/range';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, ArtTile, Column, Glyph, Row} from '@shared/components';
import {colors, radius, space} from '@shared/constants';
import {useHeroLookup} from '@shared/queries/heroes';
import {grouped} from '@shared/utils/format';
import {isAlly, TEAM_SIZE} from '../services/mapScene';
import {REVIEW} from '../strings';

const TILE = 30;

interface Props {
  pictures: Pictures;
  fight: FightPicture;
  /** Where there is room: two heroes can share their initials. */
  showsNames?: boolean;
}

/** A fight as two rows of five heroes, with who fell and the damage that each dealt. */
export function FightRows({pictures, fight, showsNames}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  const heroOf = useHeroLookup();
  const most = Math.max(1, ...(fight.damage ?? []));
  const heroes = range(2 * TEAM_SIZE).map(player => ({
    player,
    ...heroOf(pictures.heroIds[player] ?? 0),
    isYou: player === pictures.player,
    fell: fight.fell.includes(player),
    damage: fight.damage?.[player],
  }));
  return (
    <Column gap="xs">
      <AppText aria-hidden variant="caption" color="textSecondary">
        {t(fight.damage ? 'fights.hint' : 'fights.plainHint')}
      </AppText>
      {(['own', 'enemy'] as const).map(team => {
        const ink = team === 'own' ? 'primary' : 'bad';
        const five = heroes.filter(
          ({player}) => isAlly(pictures, player) === (team === 'own'),
        );
        const told = five.map(({name, isYou, fell, damage}) =>
          [
            isYou ? t('fights.you') : name,
            fell && t('fights.fell'),
            damage !== undefined &&
              t('fights.damage', {damage: grouped(damage)}),
          ]
            .filter(Boolean)
            .join(', '),
        );
        return (
          <Row
            top
            key={team}
            accessible
            role="img"
            aria-label={`${t(`fights.${team}`)}: ${told.join('; ')}`}
            gap="xs">
            <AppText
              allowFontScaling={false}
              variant="tag"
              bold
              color={ink}
              style={styles.team}>
              {t(`fights.short.${team}`)}
            </AppText>
            {five.map(({player, name, imageUrl, isYou, fell, damage}) => (
              <View key={player} style={styles.hero}>
                <View style={[styles.frame, isYou && styles.you]}>
                  <View style={fell && styles.fallen}>
                    <ArtTile name={name} imageUrl={imageUrl} size={TILE} />
                  </View>
                  {fell && (
                    <View style={styles.skull}>
                      <Glyph name="skull" size={11} color="onFill" />
                    </View>
                  )}
                </View>
                {showsNames && (
                  <AppText
                    variant="tag"
                    color="textSecondary"
                    numberOfLines={1}
                    allowFontScaling={false}
                    style={styles.name}>
                    {name}
                  </AppText>
                )}
                {damage !== undefined && (
                  <>
                    <View style={styles.track}>
                      <View
                        style={[
                          styles.bar,
                          {
                            width: `${(100 * damage) / most}%`,
                            backgroundColor: colors[ink],
                          },
                        ]}
                      />
                    </View>
                    <AppText
                      maxFontSizeMultiplier={1.1}
                      variant="tag"
                      bold={isYou}
                      color="textQuiet">
                      {grouped(damage)}
                    </AppText>
                  </>
                )}
              </View>
            ))}
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  team: {width: 38, flexShrink: 0, marginTop: space.md},
  hero: {flex: 1, alignItems: 'center', gap: 2},
  name: {maxWidth: '100%'},
  frame: {
    padding: 1,
    borderWidth: 2,
    borderRadius: radius.group,
    borderColor: 'transparent',
  },
  you: {borderColor: colors.primary},
  fallen: {opacity: 0.6},
  skull: {
    position: 'absolute',
    right: -6,
    top: -2,
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  track: {
    width: TILE,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  bar: {height: '100%', borderRadius: radius.pill},
});
