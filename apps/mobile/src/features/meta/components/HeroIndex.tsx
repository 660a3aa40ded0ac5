import type {DataStatus} from '@gma/contract';
import {useQuery} from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import type {ReactElement} from 'react';
import {PageList} from '@shared/components';
import {heroesQuery} from '@shared/queries/heroes';
import {DataNote} from './DataNote';
import {HeroRow} from './HeroRow';

/** Stands in for a tier list that has no rates, as a hero's own page needs none. */
export function HeroIndex({status}: {status: DataStatus}): ReactElement {
  return (
    <PageList
      data={sortBy(useQuery(heroesQuery).data, 'name')}
      keyExtractor={({id}) => String(id)}
      renderItem={({item}) => <HeroRow heroId={item.id} />}
      ListHeaderComponent={<DataNote status={status} />}
    />
  );
}
