import {base32nopad} from '@scure/base';
import fc from 'fast-check';
import {deflateSync, strToU8} from 'fflate';
import {describe, expect, test} from 'vitest';
import {sampleDraft} from '../../../test/support/sampleSlips';
import {inspectedUnits} from '../drafts/inspection';
import {qrModules} from '../slips/qrModules';
import {draftCodes, joinParts, readCode, withPart} from './codes';
import {unpack} from './payload';
import {receivePayload} from './receive';

const {companyId} = sampleDraft(0).owner;

const receive = codes =>
  joinParts(
    codes.reduce(
      (parts, code) => withPart(parts, readCode(code, companyId)),
      [],
    ),
  );

const withoutIds = lines => lines.map(({id, ...line}) => line);

test('a short order takes one code', () => {
  expect(draftCodes(sampleDraft(3))).toHaveLength(1);
});

test('100 lines arrive whole from codes read in any order, some of them twice', () => {
  const {
    owner,
    savedAt,
    sendState,
    refusal,
    handedOver,
    exchanged,
    lines,
    ...header
  } = sampleDraft(100);
  const codes = draftCodes(sampleDraft(100));
  const scans = [...codes, ...codes.slice(0, 3)];

  fc.assert(
    fc.property(
      fc.shuffledSubarray(scans, {minLength: scans.length}),
      order => {
        const payload = receive(order);
        expect({...payload, lines: withoutIds(payload.lines)}).toEqual({
          ...header,
          lines: withoutIds(lines),
        });
      },
    ),
    {seed: 7, numRuns: 10},
  );
  expect(receive(codes.slice(1))).toBeUndefined();
});

test('the fullest code still prints at 4 dots a module on 58 mm paper', () => {
  const codes = Array.from({length: 100}, (_, index) =>
    draftCodes(sampleDraft(index + 1)),
  ).flat();
  const fullest = codes.reduce((a, b) => (a.length > b.length ? a : b));
  expect(qrModules(fullest).length * 4).toBeLessThanOrEqual(384);
});

test('rates, services, the reference and a supplier’s tax arrive whole', () => {
  const taxRate = {id: companyId, name: 'Reduced', percent: '5.5'};
  const [goods, freight] = sampleDraft(2).lines;
  const fields = {
    type: 'purchase',
    taxIncluded: true,
    reference: 'INV-7',
    statedTaxes: [
      {taxRateId: taxRate.id, tax: '4.83', amount: '92.50', taxIncluded: true},
    ],
    lines: [
      {...goods, id: '0', taxRate, priceTyped: true},
      {...freight, id: '1', service: true, followsRate: false},
    ],
  };
  expect(receive(draftCodes(sampleDraft(0, fields)))).toMatchObject(fields);
});

test('the inspection stays with its lines', () => {
  const draft = sampleDraft(3);
  draft.inspection = {
    mode: 'partial',
    state: 'partial',
    inspected: {[draft.lines[2].id]: '2', [draft.lines[0].id]: '5'},
  };
  const {lines, inspection} = receive(draftCodes(draft));
  expect(inspection.state).toBe('partial');
  expect(
    lines.map(line => inspectedUnits(inspection, line).toString()),
  ).toEqual(['5', '0', '2']);
});

test('ids arrive whole, however many there are, repeated or inside a note', () => {
  const ids = sampleDraft(300).lines.map(line => line.productId);
  const note = `${ids.join('\t')} ${ids[0]}${ids[0].toUpperCase()}`;
  const payload = receive(draftCodes(sampleDraft(2, {note})));
  expect(payload.note).toBe(note);
  expect(payload.lines.map(line => line.productId)).toEqual(ids.slice(0, 2));
});

test('codes of two versions of a draft are never mixed', () => {
  const [first] = draftCodes(sampleDraft(20));
  const changed = draftCodes(sampleDraft(20, {note: 'Changed'}));
  expect(receive([first, ...changed.slice(1)])).toBeUndefined();
  expect(receive([first, ...changed]).note).toBe('Changed');
});

test.each([
  [
    1,
    'STOCKSLIP:1:1T9VYFJ:1J54EDN:1/1:YWJUCTQDGEGELLZSC4YEUYRHR2L2QG2YEBYQKZ3CIM3V25CO2VZ7IYTEITIQB2VCFRILOTXSSPUL654FFSL5QUSNALGWXAMAQ2IGWEBARPOXUKZOYR72FDZJCORRQSDAQ6OCLA22RHICXNJ2SY6DG3MVHXU3CDKQU2O7V6LUDVL6JVBR6QHKTESARVUOBBIJNLHCTI4EKBMLNQAX3UP2MZMUNA3WE3VJKSRBCSWYAWYGWA5WG3XMBAFNTEKEVPWF552HTP2ZBQSOMIRVQIVTDKEWPGSHUAUJXHD5RVCCL3M3URB7D7HKPZJOF3GWYMNYAYEEIDQW2UQWE4XQHDEGBHHHKTJONWZLVTTS7D36HRVNXTZ2GXJ4GMVNX64RRWHU5WTYJH4DLM6KIUJJR2PBCBOXNVL2LTG7USGPKIP723ZGX5T7MJ7AA:MW8XGK',
  ],
  [
    2,
    'STOCKSLIP:2:1T9VYFJ:GRD4UF:1/1:A34RWKBJX6DAHY2YBFHB33NW7FDXIVDTT2IH6VMVVZQ5QS4FI72XINZNGDOSQSMBH33HJBKSKOIAM6PCNBCD4Q6ZHWVX5PXTAO56SZBPGR3WTAP2I6VGZ47SSFORDOXAKHD6CD5AARH6DLYTF7YSQJZ4YJRMHEVSHBEUUWRA2XIMB5SIFRFAERVRQJZWFWXBSXMBGGUSNLP4JTB4QVRGBWFGCKM7VEHUHITRMZYQTUMJD5DZ4YOV4WJ4ECERHZAINCRAVUAFJFBF3ZCYSSMJJGM4VCIJJGUYK6WAASSX2D2JVFEYR2NGIIICYSSFUEYDAMZWGC2DMNRWGS3DSAZKYSOYCQUQSG225CM2EJ3CMSY5IFCHUAOUBP4XERTOMQAU2AZH2AYA:1FAEL7C',
  ],
])('a code printed by version %i still opens', (_, printed) => {
  expect(receive([printed])).toMatchObject({
    partner: {name: 'Harbour Café'},
    taxIncluded: false,
    lines: [
      {
        name: 'Arabica beans 1',
        qty: '5',
        price: '18.50',
        taxRate: null,
        followsRate: false,
      },
    ],
  });
});

test('a code printed by version 3 still opens, with its tax', () => {
  const printed =
    'STOCKSLIP:3:1T9VYFJ:105UBSX:1/1:A74RWKBJX6DAHY2YBFHB33NW7FDXIVDTT2IH6VMVVZQ5QS4FI72XINZNGDOSQSMBH33HJBKSKOIAM6PCNBCD4Q6ZHWVX5PXTAO56SZBPGR3WTAP2I6VGZ47SSFORDOXAKHD6CD5AARH6DLYTF7YSQJZ4YJRAAAAAAAAAAQAAQAAAAAAAAAACBLMTIEHIEMAQIXL55AQLNDAIVYUSWCIYLEPIBEDCQSSCJJBEX5CKTSBYWOKTXKUMVIQ2W7J77W7J7Q3TGZBNXZBIXVDG3AD6Q4UM3BF2AGUHPHICZ5IRNLQUTHBNO6SM74RGEBX44MC2XZKIZA74E6OAUHVJFCNL4JEB5J5CZIMCO5OGQEVS2NZEPL53EJGK2GXUWISR3GV64MHPFOQAF7TSBJCH6QM2U45YX2BD2FK43DPPR7UWIUAWG3GPJA3AW6TIQEPEJK7QDV23XRWLDDP4B7ZLVCNUT4HDC3ULTHRVOSPRSXQU7IUDR3EMMNSPV3VVJ6UVM3OTWR3TSOJJBWTXK6QC:1GES3SQ';
  expect(receive([printed])).toMatchObject({
    partner: {name: 'Harbour Café'},
    taxIncluded: true,
    reference: 'PO-7',
    lines: [
      {
        name: 'Arabica beans 1',
        qty: '5',
        price: '18.50',
        taxRate: {name: 'Standard', percent: '20'},
        followsRate: true,
      },
    ],
  });
});

describe('refusals', () => {
  const [code] = draftCodes(sampleDraft(1));

  test.each([
    ['empty', sampleDraft(0)],
    ['too_many_lines', sampleDraft(101)],
    ['too_large', sampleDraft(1, {note: 'x'.repeat(300_000)})],
    ['already_sent', sampleDraft(1, {sendState: 'unanswered'})],
  ])('to hand over: %s', (problem, draft) => {
    expect(() => draftCodes(draft)).toThrow(problem);
  });

  test.each([
    ['foreign', 'https://example.com/menu'],
    ['foreign', '4006381333931'],
    ['damaged', code.slice(0, -20)],
    ['newer_version', code.replace(/^STOCKSLIP:\d+/, 'STOCKSLIP:99')],
    [
      'other_company',
      draftCodes(sampleDraft(1, {owner: {companyId: 'another'}}))[0],
    ],
  ])('to read: %s', (problem, scanned) => {
    expect(() => receive([scanned])).toThrow(problem);
  });

  test('any one character changed is noticed', () => {
    for (let at = 'STOCKSLIP:1:'.length; at < code.length; at++) {
      const changed =
        code.slice(0, at) + (code[at] === '2' ? '3' : '2') + code.slice(at + 1);
      expect(() => receive([changed])).toThrow('damaged');
    }
  });

  test.each(['6', '-1'])('an inspected quantity of %s out of 5', count => {
    const draft = sampleDraft(1);
    draft.inspection = {
      mode: 'partial',
      state: 'partial',
      inspected: {[draft.lines[0].id]: count},
    };
    expect(() => receive(draftCodes(draft))).toThrow('damaged');
  });

  test('a small code that unpacks to a megabyte', () => {
    const packed = note =>
      base32nopad.encode(
        deflateSync(strToU8(JSON.stringify({...receive([code]), note}))),
      );
    expect(unpack(packed('x'), 1).note).toBe('x');
    expect(() => unpack(packed('x'.repeat(1_000_000)), 1)).toThrow('damaged');
  });
});

describe('receiving', () => {
  const sent = sampleDraft(1, {handedOver: true, sendState: 'waiting'});
  const payload = receive(draftCodes(sent));
  const keeper = {
    owner: {...sent.owner, staffId: 'keeper'},
    roles: ['warehouse'],
    existing: undefined,
    now: new Date(),
  };

  test('keeps the id and the salesperson, and unlocks the draft for its new owner', () => {
    expect(receivePayload(payload, keeper).draft).toMatchObject({
      id: sent.id,
      salesperson: sent.salesperson,
      owner: keeper.owner,
      handedOver: false,
      sendState: 'unsent',
    });
  });

  test('keeps a purchase’s costs from the sales role', () => {
    expect(() =>
      receivePayload(
        {...payload, type: 'purchase'},
        {...keeper, roles: ['sales']},
      ),
    ).toThrow('not_your_role');
  });

  test('never replaces a copy that may have been posted', () => {
    expect(() =>
      receivePayload(payload, {
        ...keeper,
        existing: {...sent, sendState: 'unanswered'},
      }),
    ).toThrow('already_sent');
  });
});
