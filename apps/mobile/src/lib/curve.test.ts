import { DAY, utcDate } from '@evenhand/contracts';
import { layOutCurve, upToToday } from './curve';
import { describeCurve } from './curve-words';
import { createFormat } from './format';

const START = Date.parse('2027-01-01T00:00Z');
const format = createFormat({
  languageTag: 'en-US',
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
});

/** Each day is a value, null, `[low, high]`, or `[low, high, value]`. */
const days = (...figures) =>
  figures.map((figure, day) => {
    const [low, high, value = null] = Array.isArray(figure) ? figure : [figure, figure, figure];
    return { date: utcDate(START + day * DAY), value, low, high };
  });
const layOut = (...figures) => layOutCurve(days(...figures), 300, 120);
const dayOf = (mark) => mark.day;

test('for every mix of six days, a line joins two days only if both are valued and adjacent', () => {
  for (let mix = 1; mix < 3 ** 6; mix += 1) {
    const kinds = [...mix.toString(3).padStart(6, '0')];
    const { lines, dots, bars, gaps } = layOut(
      ...kinds.map((kind) => [null, 100, [80, 120]][kind]),
    );
    const where = (wanted) => [...kinds.keys()].filter(wanted);
    const valued = (day) => kinds[day] === '1';

    const joins = lines.flatMap((run) => run.slice(1).map((mark, at) => [run[at].day, mark.day]));
    expect(joins).toEqual(
      where((day) => valued(day) && valued(day + 1)).map((day) => [day, day + 1]),
    );
    expect(dots.map(dayOf)).toEqual(
      where((day) => valued(day) && !valued(day - 1) && !valued(day + 1)),
    );
    expect(bars.map(dayOf)).toEqual(where((day) => kinds[day] === '2'));
    expect(gaps.map(dayOf)).toEqual(where((day) => kinds[day] === '0'));
  }
});

test('a steady price, even zero, runs through the middle; no price draws nothing', () => {
  expect(layOut(0, 0).marks.map((mark) => mark.y)).toEqual([60, 60]);
  expect(layOut(null, null)).toBeNull();
});

test('one wild list runs off the plot and leaves the scale alone', () => {
  const { levels, marks } = layOut(90, [100, 99_999_999, 102]);
  expect(levels.map((level) => level.value)).toEqual([102, 90]);
  expect(marks[1].spread.top).toBe(0);
});

test('a range far narrower than the scale still shows', () => {
  const [{ spread }] = layOut(14_000_000, [14_816_128, 14_816_134], 15_800_000).bars;
  expect(spread.bottom - spread.top).toBeCloseTo(4);
});

test('a saved curve gains a gap for each day since it was read', () => {
  const points = upToToday(days(1, 2, 3), START + 4.5 * DAY);
  expect(points.map(({ date, value }) => [date, value])).toEqual([
    ['2027-01-03', 3],
    ['2027-01-04', null],
    ['2027-01-05', null],
  ]);
});

test('a curve is spoken with its ends, extremes, gaps and disputes', () => {
  expect(describeCurve(days(100, null, 1250, [80, 120], 90, 95), format)).toBe(
    'From 100 on Jan 1 to 95 on Jan 6. Lowest 90 on Jan 5, highest 1,250 on Jan 3. ' +
      '1 day not measured. Sources disagreed on 1 day.',
  );
  expect(describeCurve(days([80, 120]), format)).toBe(
    'Only 80–120 on Jan 1. Sources disagreed on 1 day.',
  );
});
