import { i18n } from '~/i18n';

import { createBuildDetailsSchema, EMPTY_BUILD_DETAILS } from './buildDetails';

const schema = createBuildDetailsSchema(i18n.getFixedT(null, 'capture'));

const parseValues = (values) =>
  schema.safeParse({ ...EMPTY_BUILD_DETAILS, title: 'Kart', theme: 'city', ...values });
const getMessages = (values) => parseValues(values).error?.issues.map(({ message }) => message);

test('trims the title and turns blank optional fields into null', () => {
  expect(parseValues({ title: '  Kart ', description: ' \n', pieceCount: ' ' }).data).toEqual({
    title: 'Kart',
    theme: 'city',
    description: null,
    pieceCount: null,
    setNumber: null,
    collectionId: null,
  });
});

test.each(['1250', ' 1250 ', '1,250', '1.250', '1 250', '1\u202F250', "1'250", '１２５０', '١٢٥٠'])(
  'reads the piece count "%s" as 1250',
  (pieceCount) => expect(parseValues({ pieceCount }).data.pieceCount).toBe(1250)
);

test.each(['100000', '100,000', '1,00,000'])(
  'accepts the largest piece count as "%s"',
  (pieceCount) => expect(parseValues({ pieceCount }).data.pieceCount).toBe(100_000)
);

test.each(['0', '100001', '-5', '12.5', '1,25', '0.500', '1e3', 'many'])(
  'rejects the piece count "%s"',
  (pieceCount) =>
    expect(getMessages({ pieceCount })).toEqual(['Enter a whole number from 1 to 100,000.'])
);

test.each(['a', '城', 'e\u0301', '👨‍👩‍👧‍👦'])('accepts a title of 60 times "%s"', (character) =>
  expect(parseValues({ title: character.repeat(60) }).success).toBe(true)
);

test('rejects a title of 61 characters', () => {
  expect(getMessages({ title: 'a'.repeat(61) })).toEqual(['Use 60 characters or fewer.']);
});

test('rejects a title of invisible characters', () => {
  expect(getMessages({ title: ' \u200B ' })).toEqual(['Give your build a title.']);
});

test('requires a theme', () => {
  expect(getMessages({ theme: null })).toEqual(['Pick a theme. Original is for your own designs.']);
});
