import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
  usePreventRemoveContext,
  useTheme,
  type DefaultNavigatorOptions,
  type EventMapBase,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDeviceViews } from '../device/DeviceViews';
import type { StackNavigation, StackParamList } from './routes';
import type { StackItem } from './StackViewProps';

interface StackOptions {
  /** `modal` slides up from the bottom. */
  presentation?: StackItem['presentation'];
}

type StackState = StackNavigationState<ParamListBase>;
type StackNavigatorProps = DefaultNavigatorOptions<
  ParamListBase,
  string | undefined,
  StackState,
  StackOptions,
  EventMapBase,
  unknown
> &
  StackRouterOptions;

/** Rendered below the navigator's content provider, which is where the prevented routes are known. */
function StackContent({ items }: { items: Omit<StackItem, 'isRemovalPrevented'>[] }): ReactElement {
  const { StackView } = useDeviceViews();
  const { colors } = useTheme();
  const { preventedRoutes } = usePreventRemoveContext();
  return (
    <StackView
      backgroundColor={colors.background}
      items={items.map((item) => ({ ...item, isRemovalPrevented: preventedRoutes[item.key]?.preventRemove === true }))}
    />
  );
}

function StackNavigator(props: StackNavigatorProps): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    StackOptions,
    EventMapBase
  >(StackRouter, props);

  function popRoutes(routeKey: string, dismissCount: number): void {
    // The native view also reports the dismissal of a route that an action has already removed.
    if (navigation.getState().routes.some(({ key }) => key === routeKey)) {
      navigation.dispatch({ ...StackActions.pop(dismissCount), source: routeKey, target: state.key });
    }
  }

  const items = state.routes
    .flatMap(({ key }) => descriptors[key] ?? [])
    .map((descriptor) => ({
      key: descriptor.route.key,
      element: descriptor.render(),
      presentation: descriptor.options.presentation ?? 'push',
      onDismiss: (dismissCount: number) => popRoutes(descriptor.route.key, dismissCount),
    }));

  return render(<StackContent items={items} />);
}

// createNavigatorFactory is untyped; React Navigation documents this assertion for custom navigators.
export const Stack = createNavigatorFactory(StackNavigator)() as TypedNavigator<{
  ParamList: StackParamList;
  NavigatorID: undefined;
  State: StackNavigationState<StackParamList>;
  ScreenOptions: StackOptions;
  EventMap: EventMapBase;
  NavigationList: Record<keyof StackParamList, StackNavigation>;
  Navigator: typeof StackNavigator;
}>;
