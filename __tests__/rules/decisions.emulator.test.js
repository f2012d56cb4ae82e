import {
  buildCreateWrites,
  buildPrivateDocument,
  DOCUMENTS,
  FORMER_PARTNER,
  OWNER,
  PARTNER,
} from './support/documents';
import { expectAccess, setUpRulesProject, writeDocuments } from './support/environment';

const { getFirestore } = setUpRulesProject('decisions');

const [decisionWrite, privateWrite] = buildCreateWrites(DOCUMENTS.decision);

function expectWrites(uid, writes, isAllowed) {
  return expectAccess(writeDocuments(getFirestore(uid), writes), isAllowed);
}

describe('readerIds', () => {
  it.each([
    ['the members', [OWNER, PARTNER]],
    ['the members in another order', [PARTNER, OWNER]],
    ['the logger alone', [OWNER]],
  ])('may be %s', (_description, readerIds) =>
    expectWrites(OWNER, buildCreateWrites(DOCUMENTS.decision, { readerIds }), true),
  );

  it.each([
    ['empty', []],
    ['the partner alone', [PARTNER]],
    ['the logger twice', [OWNER, OWNER]],
    ['the logger and a non-member', [OWNER, FORMER_PARTNER]],
    ['the members and a non-member', [OWNER, PARTNER, FORMER_PARTNER]],
    ['a map', { [OWNER]: true, [PARTNER]: true }],
  ])('may not be %s', (_description, readerIds) =>
    expectWrites(OWNER, buildCreateWrites(DOCUMENTS.decision, { readerIds }), false),
  );
});

describe('the private document', () => {
  it('is required in the batch that creates the decision', () =>
    expectWrites(OWNER, [decisionWrite], false));

  it('cannot be created without its decision', () => expectWrites(OWNER, [privateWrite], false));

  it.each([OWNER, PARTNER])('cannot be added by %s to an existing decision', (uid) =>
    expectWrites(uid, [buildPrivateDocument('earlier', uid)], false),
  );

  it('cannot be created for the partner', () =>
    expectWrites(
      OWNER,
      [decisionWrite, privateWrite, buildPrivateDocument('new', PARTNER)],
      false,
    ));

  it.each([{ extra: 1 }, { id: PARTNER }, { householdId: 'other' }, { scenarioSnapshot: {} }])(
    'refuses %j',
    (changes) => {
      const invalidWrite = { ...privateWrite, data: { ...privateWrite.data, ...changes } };
      return expectWrites(OWNER, [decisionWrite, invalidWrite], false);
    },
  );
});
