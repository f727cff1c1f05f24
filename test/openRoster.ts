import { buildClassRecords } from './recordBuilders';
import { renderApp } from './renderApp';
import { openClass } from './userActions';

/** Launches the app on the roster of `records`. Returns the services. */
export async function openRoster(records = buildClassRecords(), ...otherClasses) {
  const services = await renderApp({ classes: [records, ...otherClasses] });
  await openClass(records.schoolClass.name, 'Roster');
  return services;
}
