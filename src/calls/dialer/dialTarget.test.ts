import fc from 'fast-check';

import { formatDialInput, parseDialTarget, toDialInput } from './dialTarget';

const US_PLAN = { region: 'US', emergencyNumbers: ['112', '911', '988'] };

test.each([
  ['911', 'emergency', '911'],
  ['9-8-8', 'emergency', '988'],
  ['999', 'extension', '999'],
  ['204', 'extension', '204'],
  ['123456', 'extension', '123456'],
  ['*73#', 'starCode', '*73#'],
  ['*72+12025550142', 'starCode', '*72+12025550142'],
  ['\u202A(202) 555-0142\u202C', 'number', '+12025550142'],
  ['２０２５５５０１４２', 'number', '+12025550142'],
  ['tel:+1-202-555-0142', 'number', '+12025550142'],
  ['202-555-0142 ext. 12', 'number', '+12025550142'],
  ['011 44 20 7946 0958', 'number', '+442079460958'],
])('%j is the %s %s', (text, kind, value) => {
  expect(parseDialTarget(text, US_PLAN)).toEqual({ kind, value });
});

test.each(['', '2', '+', '#31#', '20255501', 'anonymous'])('%j cannot be dialed', (text) => {
  expect(parseDialTarget(text, US_PLAN)).toBeNull();
});

test('999 is an emergency number in a British company', () => {
  const dialPlan = { region: 'GB', emergencyNumbers: ['112', '911', '999'] };
  expect(parseDialTarget('999', dialPlan)?.kind).toBe('emergency');
});

test('parsing a parsed value changes nothing', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789*#+ ()-x\u202A'), maxLength: 16 });
  fc.assert(
    fc.property(text, (value) => {
      const target = parseDialTarget(value, US_PLAN);
      fc.pre(target !== null);
      expect(parseDialTarget(target.value, US_PLAN)).toEqual(target);
    }),
    { seed: 1 },
  );
});

test('formatting neither adds nor drops a key', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[+*]?[0-9]{0,15}#?$/), (input) => {
      expect(toDialInput(formatDialInput(input, 'US'), 'US')).toBe(input);
    }),
    { seed: 1 },
  );
});
