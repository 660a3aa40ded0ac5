import {Image} from 'expo-image';
import sumBy from 'lodash/sumBy';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {tileColors} from '../constants';
import {useHeroLookup} from '../queries/heroes';
import {AppText} from './AppText';

interface Props {
  name: string;
  imageUrl: string | null;
  size?: number;
}

/** A picture of a hero, item, ability or player, over initials that show until it loads, or if it never does. */
export function ArtTile({name, imageUrl, size = 40}: Props): ReactElement {
  const backgroundColor =
    tileColors[
      sumBy([...name], letter => letter.charCodeAt(0)) % tileColors.length
    ];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {width: size, height: size, borderRadius: size / 4, backgroundColor},
      ]}>
      <AppText
        bold
        color="onFill"
        allowFontScaling={false}
        style={{fontSize: size * 0.38, lineHeight: size}}>
        {initials(name)}
      </AppText>
      {imageUrl ? (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

export function HeroImage({
  heroId,
  size,
}: {
  heroId: number;
  size?: number;
}): ReactElement {
  const {name, imageUrl} = useHeroLookup()(heroId);
  return <ArtTile name={name} imageUrl={imageUrl} size={size} />;
}

/** `PA` for Phantom Assassin, `QP` for Queen of Pain, `Pu` for Pudge. A note in brackets, signs and punctuation are left out. */
function initials(name: string): string {
  const words = name
    .replace(/ \(.*\)$/, '')
    .split(/[\s!-&(-/:-@[-`{-~]+/)
    .filter(Boolean);
  const firsts = words.flatMap(word => [...word].slice(0, 1));
  return firsts.length > 1
    ? `${firsts[0]}${firsts.at(-1)}`.toUpperCase()
    : [...(words[0] ?? name)].slice(0, 2).join('');
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
