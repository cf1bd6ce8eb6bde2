import { MINUTE_MS, ROLES } from '@picket/core';
import { COMPANY_NAME, FIRST_TO_CARRY, MAIL_DOMAIN, PASSWORD } from './company.js';
import { playLastDay } from './history.js';
import { walkRounds } from './rounds.js';
import { setUpCompany } from './setUp.js';

const ROUNDS_EVERY_MS = 2 * MINUTE_MS;

function reportFailedRound(error) {
  // Whoever tries the app may revoke a colleague's phone or remove them. That phone then falls silent.
  if (!error.details?.refused) console.error("A colleague's phone failed to report.", error);
}

/**
 * Creates the demo company with its last day, and keeps its colleagues scanning, or every asset would be
 * Unknown in half an hour. Gives `{ org, demo: { name, logins, joinCode, firstAssetId }, stop }`.
 */
export async function startDemo({ services, worlds, mailDomain = MAIL_DOMAIN }) {
  const company = await setUpCompany(services, mailDomain);
  const { org, people, joinCode, assets } = company;
  const demo = {
    name: COMPANY_NAME,
    logins: ROLES.map((role) => ({
      role,
      name: people[role].name,
      email: people[role].email,
      password: PASSWORD,
    })),
    joinCode,
    firstAssetId: assets.find(({ name }) => name === FIRST_TO_CARRY).id,
  };
  const world = worlds.open(org.id, { demo, beacons: await playLastDay(company) });

  const timer = setInterval(() => {
    for (const report of walkRounds(people, world.placedAssets(), Date.now()))
      report.catch(reportFailedRound);
  }, ROUNDS_EVERY_MS);

  return { org, demo, stop: () => clearInterval(timer) };
}
