import {
  findFocusedRoute,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useToastControls } from '../context/ToastContext';

type StateListener = (state: NavigationState | undefined) => void;

function hasRoute(
  state: NavigationState | PartialState<NavigationState>,
  routeKey: string,
): boolean {
  return state.routes.some(
    route =>
      route.key === routeKey ||
      (route.state !== undefined && hasRoute(route.state, routeKey)),
  );
}

/** Returns an onStateChange listener that keeps an Undo toast off the next screen. */
export function useToastDismissal(): StateListener {
  const { dismissActionToast, handleScreenClose } = useToastControls();
  const focusedKeyRef = useRef<string | undefined>(undefined);

  return state => {
    if (state === undefined) {
      return;
    }
    const previousKey = focusedKeyRef.current;
    focusedKeyRef.current = findFocusedRoute(state)?.key;
    if (focusedKeyRef.current === previousKey) {
      return;
    }
    if (previousKey === undefined || hasRoute(state, previousKey)) {
      dismissActionToast();
    } else {
      handleScreenClose();
    }
  };
}
