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

interface StackNavigation {
  push: (...destination: Destination) => void;
  replace: (...destination: Destination) => void;
  /** Like `push`, but first removes Result and the screens above it, so that Back skips them. */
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
    const resultIndex = routes.findIndex((route) => route.name === 'Result');
    if (resultIndex === -1) {
      dispatchIfFocused(StackActions.push(name, params));
      return;
    }
    const nextRoutes = [...routes.slice(0, resultIndex), { name, params }];
    dispatchIfFocused({ type: 'RESET', payload: { index: resultIndex, routes: nextRoutes } });
  }

  return {
    push: (...[name, params]) => dispatchIfFocused(StackActions.push(name, params)),
    replace: (...[name, params]) => dispatchIfFocused(StackActions.replace(name, params)),
    pushReplacingResult,
    goBack: () => dispatchIfFocused(CommonActions.goBack()),
    goToTab: (screen) => dispatchIfFocused(StackActions.popTo('Tabs', { screen })),
  };
}
