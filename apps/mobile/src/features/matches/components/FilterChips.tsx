import {Position, Queue, Result, type MatchRow} from '@gma/contract';
import sortBy from 'lodash/sortBy';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, ChipBar, Row, Sheet} from '@shared/components';
import {useHeroLookup} from '@shared/queries/heroes';
import {COMMON} from '@shared/strings';
import type {MatchFilters} from '../services/filterMatches';
import {MATCHES} from '../strings';

const NAMES = ['queue', 'result', 'hero', 'position'] as const;
type Name = (typeof NAMES)[number];

interface Props {
  matches: MatchRow[];
  filters: MatchFilters;
  onChange: (filters: MatchFilters) => void;
  /** The heroes to choose from are those in `matches`, so it must now hold the whole history. */
  onHeroesNeeded: () => void;
}

export function FilterChips({
  matches,
  filters,
  onChange,
  onHeroesNeeded,
}: Props): ReactElement {
  const {t} = useTranslation([MATCHES, COMMON]);
  const heroOf = useHeroLookup();
  // The name outlives `open`, so that the sheet keeps its content while it slides away.
  const [sheet, setSheet] = useState<{name: Name; open: boolean}>({
    name: 'queue',
    open: false,
  });
  const played = useMemo(
    () => new Set(matches.map(match => match.hero)),
    [matches],
  );
  const heroIds = new Set(
    filters.hero === undefined ? played : [...played, filters.hero],
  );

  const options: Record<Name, {value: MatchFilters[Name]; label: string}[]> = {
    queue: Queue.options.map(value => ({
      value,
      label: t(`common:queue.${value}`),
    })),
    result: Result.options.map(value => ({
      value,
      label: t(`common:result.${value}`),
    })),
    hero: sortBy(
      [...heroIds].map(value => ({value, label: heroOf(value).name})),
      'label',
    ),
    position: [...Position.values].map(value => ({
      value,
      label: t(`common:position.${value}`),
    })),
  };
  const close = (): void => setSheet({...sheet, open: false});

  return (
    <>
      <ChipBar>
        {NAMES.map(name => {
          const chosen = options[name].find(
            ({value}) => value === filters[name],
          );
          const open = (): void => {
            setSheet({name, open: true});
            if (name === 'hero') {
              onHeroesNeeded();
            }
          };
          return (
            <Chip
              key={name}
              icon="chevron-down"
              chosen={!!chosen}
              label={chosen?.label ?? t(`filter.${name}`)}
              onPress={open}
            />
          );
        })}
      </ChipBar>
      <Sheet
        visible={sheet.open}
        title={t(`filter.${sheet.name}`)}
        onClose={close}>
        <Row wrap style={styles.options}>
          {[
            {value: undefined, label: t('filter.any')},
            ...options[sheet.name],
          ].map(({value, label}) => (
            <Chip
              key={String(value)}
              label={label}
              chosen={value === filters[sheet.name]}
              onPress={() => {
                onChange({...filters, [sheet.name]: value});
                close();
              }}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({options: {rowGap: 0}});
