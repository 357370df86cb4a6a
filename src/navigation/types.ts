import type { StackScreenProps } from '@react-navigation/stack';

import type { SessionMode } from '~/core/session/types';

export type RootStackParamList = {
  FirstLaunch: undefined;
  Main: undefined;
  Scan: { mode: SessionMode };
  Scorecard: undefined;
  /** The root on a phone without a depth sensor. It opens History and Settings as routes. */
  Unsupported: undefined;
  History: undefined;
  Settings: undefined;
  SessionDetail: { sessionId: string };
  Language: undefined;
  Guide: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
