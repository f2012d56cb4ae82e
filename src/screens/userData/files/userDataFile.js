import { assumptionsSchema } from '../../../../functions/shared/schemas';
import { i18n } from '../../../i18n';
import {
  selectCashFlows,
  selectCurrentInvite,
  selectDecisions,
  selectDollarMode,
  selectHousehold,
  selectIsHapticsEnabled,
  selectIsPlanOwner,
  selectOwnAccounts,
  selectPeople,
  selectScenarios,
  selectThemeMode,
  selectToday,
  selectUser,
} from '../../../store';
import { createFileName } from './fileName';

const FORMAT_VERSION = 1;
const ASSUMPTION_FIELDS = Object.keys(assumptionsSchema.shape);
// The invite's id is a credential, and its uids include the partner's.
const INVITE_FIELDS = ['status', 'createdAt', 'expiresAt'];

const pickFields = (record, fields) =>
  record && Object.fromEntries(fields.map((field) => [field, record[field]]));

/** Restores the stored shape: the shared snapshot, and the logger's private one beside it. */
function convertDecision({ isOwn, hasPrivateSnapshot, sharedSnapshot, ...decision }) {
  return {
    ...decision,
    scenarioSnapshot: sharedSnapshot,
    privateSnapshot: hasPrivateSnapshot ? decision.scenarioSnapshot : null,
  };
}

/**
 * Returns the arguments of `shareFile` for every record that the user owns, unsent edits included.
 * The partner's records appear only inside the snapshots of the user's own decisions.
 */
export function createUserDataFile(state) {
  const user = selectUser(state);
  const filterOwn = (records, ownerField) =>
    records.filter((record) => record[ownerField] === user.uid);

  const data = {
    formatVersion: FORMAT_VERSION,
    exportedOn: selectToday(state),
    user,
    assumptions: selectIsPlanOwner(state)
      ? pickFields(selectHousehold(state), ASSUMPTION_FIELDS)
      : null,
    people: filterOwn(selectPeople(state), 'ownerId'),
    accounts: selectOwnAccounts(state),
    cashFlows: filterOwn(selectCashFlows(state), 'ownerId'),
    scenarios: filterOwn(selectScenarios(state), 'createdBy').map(
      ({ isOwn, ...scenario }) => scenario,
    ),
    decisions: filterOwn(selectDecisions(state), 'loggedBy').map(convertDecision),
    invitation: pickFields(selectCurrentInvite(state), INVITE_FIELDS),
    settings: {
      themeMode: selectThemeMode(state),
      isHapticsEnabled: selectIsHapticsEnabled(state),
      dollarMode: selectDollarMode(state),
    },
  };

  return {
    fileName: createFileName([i18n.t('userData:files.data'), data.exportedOn], 'json'),
    mimeType: 'application/json',
    content: JSON.stringify(data, null, 2),
  };
}
