import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Routes } from '@/domain/routes';

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** What a feature's index hands to the app. */
export interface Feature {
  screens: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };
  /** Mounted once, above every screen, for as long as the app runs. */
  Resident?: ComponentType;
}

export function useRoutes(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
