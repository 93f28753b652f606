import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FoodEntry, MealSlot, MeasuredFood } from '@sorrel/domain';
import type { CodeDelivery } from '../hooks/account/useCodeRequest';
import type { CustomFoodFormOptions } from '../hooks/diary/useCustomFoodForm';

export type SignInStackParamList = {
  SignIn: undefined;
  SignInCode: { email: string; delivery: CodeDelivery };
  ResetPassword: { email: string };
  MedicalHelp: undefined;
};

export type TodayStackParamList = {
  Today: undefined;
};

export type OrdersStackParamList = {
  Orders: undefined;
};

export type MessagesStackParamList = {
  Messages: undefined;
};

export type TabParamList = {
  TodayTab: NavigatorScreenParams<TodayStackParamList> | undefined;
  OrdersTab: NavigatorScreenParams<OrdersStackParamList> | undefined;
  MessagesTab: NavigatorScreenParams<MessagesStackParamList> | undefined;
};

/** The screens that cover the tab bar. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddFood: MealSlot;
  Scan: MealSlot;
  Portion: MealSlot & MeasuredFood;
  EditEntry: { entry: FoodEntry };
  CustomFood: MealSlot & CustomFoodFormOptions;
  DeleteAccount: undefined;
  MedicalHelp: undefined;
};

export type SignInScreenProps<Name extends keyof SignInStackParamList> =
  NativeStackScreenProps<SignInStackParamList, Name>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

// React Navigation's documented way to type useNavigation().
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
