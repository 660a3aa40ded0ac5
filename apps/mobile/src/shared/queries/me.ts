import {User} from '@gma/contract';
import {queryOptions} from '@tanstack/react-query';
import {request} from '@core/api';

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: () => request(User, 'GET', '/me'),
});
