import type {PaidPlan} from '@gma/contract';
import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';

export type TabParams = Record<
  'Matches' | 'Stats' | 'Coach' | 'Meta' | 'Live',
  undefined
>;

/** Every screen of the stack, and what it is opened with. */
export type StackParams = {
  Welcome: undefined;
  ImportCheck: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
  MatchDetail: {matchId: number};
  Review: {reviewId: string};
  Walkthrough: {reviewId: string; momentId?: string; startSec?: number};
  Chat: {reviewId: string};
  Reports: undefined;
  ReportDetail: {reportId: string};
  Inbox: undefined;
  Friends: undefined;
  FriendGame: {playerId: string; matchId: number};
  HeroDetail: {heroId: number};
  ProScene: undefined;
  Settings: undefined;
  Paywall: {reason: string; needed?: PaidPlan} | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = {
  route: RouteProp<StackParams, Name>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/** For navigating from outside a screen. */
export const navigationRef = createNavigationContainerRef<StackParams>();
