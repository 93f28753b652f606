import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  Address,
  FoodEntry,
  MealSlot,
  MeasuredFood,
  Order,
  WeighIn,
} from '@sorrel/domain';
import type { CodeDelivery } from '../hooks/account/useCodeRequest';
import type { Checkout } from '../hooks/checkout/useStartCheckout';
import type { CustomFoodFormOptions } from '../hooks/diary/useCustomFoodForm';
import type { PhotoFormSource } from '../hooks/photos/usePhotoForm';

export type SignInStackParamList = {
  SignIn: undefined;
  SignInCode: { email: string; delivery: CodeDelivery };
  ResetPassword: { email: string };
  MedicalHelp: undefined;
};

export type TodayStackParamList = {
  Today: undefined;
};

export type HabitsStackParamList = {
  Habits: undefined;
  EarlierWeeks: undefined;
};

export type ProgressStackParamList = {
  Progress: undefined;
  WeighIns: undefined;
  Photos: undefined;
  Recaps: undefined;
  Recap: { month: string };
};

export type OrdersStackParamList = {
  Orders: undefined;
  PastOrders: undefined;
  OrderDetails: { orderId: string };
};

export type MessagesStackParamList = {
  Messages: undefined;
};

export type TabParamList = {
  TodayTab: NavigatorScreenParams<TodayStackParamList> | undefined;
  HabitsTab: NavigatorScreenParams<HabitsStackParamList> | undefined;
  ProgressTab: NavigatorScreenParams<ProgressStackParamList> | undefined;
  OrdersTab: NavigatorScreenParams<OrdersStackParamList> | undefined;
  MessagesTab: NavigatorScreenParams<MessagesStackParamList> | undefined;
};

interface CheckoutStepParams {
  checkout: Checkout;
  /** The step was opened from the payment step, and returns to it. */
  isEditing?: boolean;
}

/** The screens that cover the tab bar. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddFood: MealSlot;
  Scan: MealSlot;
  Portion: MealSlot & MeasuredFood;
  EditEntry: { entry: FoodEntry };
  CustomFood: MealSlot & CustomFoodFormOptions;
  ChooseFocus: undefined;
  WeighInForm: { weighIn: WeighIn | null };
  PhotoCamera: undefined;
  PhotoForm: PhotoFormSource;
  PhotoViewer: { photoId: string };
  ComparePhotos: undefined;
  Supplements: undefined;
  Product: { sku: string };
  Basket: undefined;
  CheckIn: CheckoutStepParams & { focusedField?: string };
  CheckoutAddress: CheckoutStepParams;
  CheckoutPayment: { checkout: Checkout };
  OrderPlaced: { order: Order; hasUnappliedChanges: boolean };
  Addresses: undefined;
  AddressForm: { address: Address | null; focusedField?: string };
  Settings: undefined;
  Targets: undefined;
  Notifications: undefined;
  YourData: undefined;
  Licenses: undefined;
  Libraries: undefined;
  LibraryNotice: { name: string; license: string | null; text: string | null };
  DeleteAccount: undefined;
  MedicalHelp: undefined;
};

export type SignInScreenProps<Name extends keyof SignInStackParamList> =
  NativeStackScreenProps<SignInStackParamList, Name>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type HabitsScreenProps<Name extends keyof HabitsStackParamList> =
  NativeStackScreenProps<HabitsStackParamList, Name>;

export type ProgressScreenProps<Name extends keyof ProgressStackParamList> =
  CompositeScreenProps<
    NativeStackScreenProps<ProgressStackParamList, Name>,
    RootScreenProps<'Tabs'>
  >;

export type OrdersScreenProps<Name extends keyof OrdersStackParamList> =
  CompositeScreenProps<
    NativeStackScreenProps<OrdersStackParamList, Name>,
    RootScreenProps<'Tabs'>
  >;

// React Navigation's documented way to type useNavigation().
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
