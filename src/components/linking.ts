import type { LinkingOptions, NavigationState, PartialState } from '@react-navigation/native';
import { Platform } from 'react-native';
import { TAB_NAMES, type Routes } from './routes';

// The address is ?tab=audit#<project id>, ?screen=Backup, or bare for the list. The path never changes,
// so any static server will do, and the id is in the fragment, which a browser does not send.

type State = NavigationState | PartialState<NavigationState>;

const ADDRESSED_SCREENS: readonly string[] = ['Backup', 'Settings', 'About'] satisfies (keyof Routes)[];

function addressOf({ routes }: State): string {
  const hub = routes.find((route) => route.name === 'Hub');
  if (hub) {
    const tab = hub.state?.routes[hub.state.index ?? 0].name ?? TAB_NAMES[0];
    const { projectId } = hub.params as Routes['Hub'];
    const [search, hash] = [
      `?${new URLSearchParams({ tab })}`,
      `#${new URLSearchParams({ project: projectId })}`,
    ];
    // While the screen stays the same, React Navigation adds the present fragment itself.
    const isUnchanged = hub === routes.at(-1) && search === location.search && hash === location.hash;
    return isUnchanged ? search : search + hash;
  }
  const screen = routes[routes.length - 1].name;
  return ADDRESSED_SCREENS.includes(screen) ? `?${new URLSearchParams({ screen })}` : '';
}

function screensAt({ search, hash }: Location): PartialState<NavigationState>['routes'] {
  const query = new URLSearchParams(search);
  const projectId = new URLSearchParams(hash.slice(1)).get('project');
  const tab = TAB_NAMES.find((name) => name === query.get('tab'));
  if (projectId && tab) return [{ name: 'Hub', params: { projectId }, state: { routes: [{ name: tab }] } }];
  return ADDRESSED_SCREENS.filter((name) => name === query.get('screen')).map((name) => ({ name }));
}

/** In a browser, Back steps through the screens and a reload returns to the same one. */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: () => ({ routes: [{ name: 'List' }, ...screensAt(location)] }),
  getPathFromState: (state) => location.pathname + addressOf(state),
};
