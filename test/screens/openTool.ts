import { openRoute, renderApp } from '@test/renderApp';

export async function openTool(routeName, options) {
  const services = await renderApp({ scenario: 'pregnancy-twins', ...options });
  await openRoute(routeName, { pregnancyId: 'pregnancy' });
  return services;
}
