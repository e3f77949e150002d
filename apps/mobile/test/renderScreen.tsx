import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/app/App';
import type { RouteParams } from '../src/navigation/routes';
import type { Services } from '../src/services/services';
import { createTestServices, type TestOptions } from './createTestServices';

/** Renders the whole app on `services`, with the screen `name` above Home. */
export async function renderApp<Name extends keyof RouteParams>(
  services: Services,
  name: Name,
  params?: RouteParams[Name],
) {
  const routes = name === 'home' ? [{ name }] : [{ name: 'home' }, { name, params }];
  await render(<App services={services} initialState={{ routes }} />);
  await screen.findAllByRole('button');
}

/** Calls `renderApp` with new test services, and returns them. */
export async function renderScreen<Name extends keyof RouteParams>(
  name: Name,
  { params, ...options }: TestOptions & { params?: RouteParams[Name] } = {},
) {
  const services = await createTestServices(options);
  await renderApp(services, name, params);
  return services;
}

/** Unmounts the app and renders it again on the same database and files. */
export async function restartApp(services: Services, name: keyof RouteParams) {
  await screen.unmount();
  // Writes run in order, so this one finishes after those that the app has started.
  await services.database.write(async () => undefined);
  await renderApp(services, name);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the input that has `label`. */
export async function enterText(label: string | RegExp, text: string) {
  const elements = await screen.findAllByLabelText(label);
  await fireEvent.changeText(elements.filter((element) => element.type === 'TextInput')[0], text);
}
