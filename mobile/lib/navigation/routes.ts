import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Activity, Attempt, Child, GameId } from '@sunbula/core';

export type ResetRoutes = {
  ResetPassword: { email: string };
};

export type AuthRoutes = ResetRoutes & {
  Welcome: undefined;
  SignUp: undefined;
  Privacy: undefined;
};

export type FamilyRoutes = ResetRoutes & {
  ProfilePicker: undefined;
  AddChild: undefined;
  Parent: undefined;
  Pupil: undefined;
  Subject: { subjectId: string };
  Lesson: Activity;
  Field: undefined;
  Games: undefined;
  Tower: { gameId: GameId };
  Floor: { gameId: GameId; floor: number };
};

export type PupilTabRoutes = {
  Home: undefined;
  Challenges: undefined;
  HomeTasks: undefined;
};

export type ParentRoutes = {
  Dashboard: undefined;
  Attempt: { child: Child; attempt: Attempt };
  ChildSettings: { childId: string };
  NewChild: undefined;
  AccountSettings: { isPinChanged: boolean } | undefined;
  ChangePin: undefined;
  Privacy: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<AuthRoutes, Name>;
export type FamilyScreenProps<Name extends keyof FamilyRoutes> = NativeStackScreenProps<FamilyRoutes, Name>;
export type ParentScreenProps<Name extends keyof ParentRoutes> = NativeStackScreenProps<ParentRoutes, Name>;
export type PupilTabScreenProps<Name extends keyof PupilTabRoutes> = BottomTabScreenProps<
  PupilTabRoutes,
  Name
>;
export type FamilyNavigation = NativeStackNavigationProp<FamilyRoutes>;
