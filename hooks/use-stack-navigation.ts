import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';

import type { StackParamList, TabParamList } from '@/constants/routes';

type RouteName = keyof StackParamList;

/** A route name, followed by its params when it has any. */
type Destination = {
  [Name in RouteName]: StackParamList[Name] extends undefined
    ? [name: Name]
    : [name: Name, params: StackParamList[Name]];
}[RouteName];

const RESULT_ROUTE_NAMES: string[] = ['Result', 'Answers', 'Explanation'] satisfies RouteName[];

interface StackNavigation {
  push: (...destination: Destination) => void;
  replace: (...destination: Destination) => void;
  /** Like `push`, but first removes a finished attempt's screens, so that Back skips them. */
  pushReplacingResult: (...destination: Destination) => void;
  goBack: () => void;
  goToTab: (tabName: keyof TabParamList) => void;
}

/** Typed stack actions. A screen that has lost focus cannot navigate, so a double tap acts once. */
export function useStackNavigation(): StackNavigation {
  const navigation = useNavigation();

  function dispatchIfFocused(action: NavigationAction): void {
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  function pushReplacingResult(...[name, params]: Destination): void {
    const routes = navigation.getState()?.routes ?? [];
    const keptRoutes = routes.filter((route) => !RESULT_ROUTE_NAMES.includes(route.name));
    if (keptRoutes.length === routes.length) {
      dispatchIfFocused(StackActions.push(name, params));
    } else {
      const nextState = { index: keptRoutes.length, routes: [...keptRoutes, { name, params }] };
      dispatchIfFocused({ type: 'RESET', payload: nextState });
    }
  }

  return {
    push: (...[name, params]) => dispatchIfFocused(StackActions.push(name, params)),
    replace: (...[name, params]) => dispatchIfFocused(StackActions.replace(name, params)),
    pushReplacingResult,
    goBack: () => dispatchIfFocused(CommonActions.goBack()),
    goToTab: (screen) => dispatchIfFocused(StackActions.popTo('Tabs', { screen })),
  };
}
