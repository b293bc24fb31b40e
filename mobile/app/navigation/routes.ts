import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthRoutes = {
  Welcome: undefined;
  SignUp: undefined;
};

export type FamilyRoutes = {
  ProfilePicker: undefined;
  AddChild: undefined;
  Pupil: undefined;
  Subject: { subjectId: string };
  Lesson: { lessonId: string };
};

export type PupilTabRoutes = {
  Home: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<AuthRoutes, Name>;
export type FamilyScreenProps<Name extends keyof FamilyRoutes> = NativeStackScreenProps<FamilyRoutes, Name>;
export type FamilyNavigation = NativeStackNavigationProp<FamilyRoutes>;
