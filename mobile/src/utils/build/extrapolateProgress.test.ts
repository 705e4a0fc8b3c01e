import { extrapolateProgress } from './extrapolateProgress';

const PROGRESS = { stage: 'shaping', percent: 40, etaSeconds: 12 } as const;

test('covers half of the remaining work in half of the estimated time', () => {
  expect(extrapolateProgress(PROGRESS, 6)).toEqual({
    stage: 'shaping',
    percent: 70,
    etaSeconds: 10,
  });
});

test('stays below 100 % and above 0 seconds when the estimate has passed', () => {
  expect(extrapolateProgress(PROGRESS, 60)).toMatchObject({ percent: 88, etaSeconds: 5 });
});

test('stays at 0 % while the job is queued', () => {
  expect(extrapolateProgress({ stage: 'queued', percent: 0, etaSeconds: 30 }, 9).percent).toBe(0);
});
