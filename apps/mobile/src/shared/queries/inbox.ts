import {Inbox} from '@gma/contract';
import {queryOptions} from '@tanstack/react-query';
import {request} from '@core/api';

export const inboxQuery = queryOptions({
  queryKey: ['notifications', 'inbox'],
  queryFn: () => request(Inbox, 'GET', '/notifications'),
});
