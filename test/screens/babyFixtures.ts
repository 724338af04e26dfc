import { openRoute, renderApp } from '@test/renderApp';

export const BABY = { id: 'baby-a', name: 'Baby A', birthDate: '2027-05-01', sex: 'female' };
export const TWIN = { ...BABY, id: 'baby-b', name: 'Baby B' };
export const BOTTLE = {
  id: 'bottle',
  babyId: 'baby-a',
  type: 'bottle',
  startedAt: Date.parse('2027-05-12T06:10+02:00'),
  volumeMilliliters: 100,
};

export function renderPostpartum({ profile, ...data } = {}, options = {}) {
  return renderApp({ ...options, data: { profile: { mode: 'postpartum', ...profile }, babies: [BABY], ...data } });
}

export async function renderRoute(name, params, data) {
  const services = await renderPostpartum(data);
  await openRoute(name, { babyId: 'baby-a', ...params });
  return services;
}
