// One household with one stored document of each type, all owned by the plan owner.
import { HOUSEHOLD_DEFAULTS } from '../../../functions/shared/limits';
import { redactAccounts } from '../../../functions/shared/redactAccounts';
import {
  buildAccount,
  buildCashFlow,
  buildDecision,
  buildPersonFields,
  buildScenario,
  buildSnapshot,
  UPDATED_AT,
} from './records';

export const OWNER = 'alex';
export const PARTNER = 'sam';
export const FORMER_PARTNER = 'kim';
export const STRANGER = 'lee';
export const HOUSEHOLD_PATH = 'households/home';

function buildDocument(collectionPath, id, fields) {
  return {
    path: `${HOUSEHOLD_PATH}/${collectionPath}/${id}`,
    data: { id, householdId: 'home', ...fields },
  };
}

function buildAccountDocument(visibility) {
  return buildDocument('accounts', visibility, buildAccount({ ownerId: OWNER, visibility }));
}

function buildDecisionDocument(id, readerIds) {
  return buildDocument('decisions', id, buildDecision({ loggedBy: OWNER, readerIds }));
}

function buildInviteDocument(id, status, acceptedBy) {
  return {
    path: `invites/${id}`,
    data: { id, householdId: 'home', status, createdBy: OWNER, acceptedBy },
  };
}

export function buildPrivateDocument(decisionId, uid) {
  const fields = { scenarioSnapshot: buildSnapshot() };
  return buildDocument(`decisions/${decisionId}/private`, uid, fields);
}

export const DOCUMENTS = {
  household: {
    path: HOUSEHOLD_PATH,
    data: {
      ...HOUSEHOLD_DEFAULTS,
      id: 'home',
      ownerId: OWNER,
      memberIds: [OWNER, PARTNER],
      baselineScenarioId: 'scenario',
      schemaVersion: 1,
      stateCode: 'CA',
      filingStatus: 'mfj',
      createdAt: UPDATED_AT,
      updatedAt: UPDATED_AT,
    },
  },
  person: buildDocument(
    'people',
    'person',
    buildPersonFields({ ownerId: OWNER, role: 'owner', updatedAt: UPDATED_AT }),
  ),
  privateAccount: buildAccountDocument('private'),
  totalAccount: buildAccountDocument('total'),
  fullAccount: buildAccountDocument('full'),
  summary: buildDocument('shared', OWNER, redactAccounts([], [])),
  scenario: buildDocument('scenarios', 'scenario', buildScenario({ createdBy: OWNER })),
  cashFlow: buildDocument('cashFlows', 'cashFlow', buildCashFlow({ ownerId: OWNER })),
  decision: buildDecisionDocument('decision', [OWNER, PARTNER]),
  earlierDecision: buildDecisionDocument('earlier', [OWNER, FORMER_PARTNER]),
  privateSnapshot: buildPrivateDocument('decision', OWNER),
  pendingInvite: buildInviteDocument('pending', 'pending', null),
  acceptedInvite: buildInviteDocument('accepted', 'accepted', PARTNER),
  earlierInvite: buildInviteDocument('earlier', 'revoked', FORMER_PARTNER),
};

export function getCollectionPath({ path }) {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * Returns the writes that create a copy of `document` with id `new` and with `changes`, of which
 * an undefined value removes the key. A decision is written with its private document.
 */
export function buildCreateWrites(document, changes, id = 'new') {
  const entries = Object.entries({ ...document.data, id, ...changes });
  const data = Object.fromEntries(entries.filter(([, value]) => value !== undefined));
  const write = { path: `${getCollectionPath(document)}/${id}`, data };
  return data.loggedBy ? [write, buildPrivateDocument(id, data.loggedBy)] : [write];
}
